import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/common/Icon';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook } from '@/components/theme/theme';
import { BORDER_RADIUS, SPACING } from '@/constants/layout';

const DELETE_THRESHOLD = 96;
/** Underdamped, so that the clamped spring ends after about 130 ms instead of settling slowly. */
const SPRING_CONFIG = { mass: 1, stiffness: 700, damping: 38 };

interface SwipeToDeleteRowProps {
  /** Changes when the list recycles the row for another item. */
  itemId: string;
  onPress: () => void;
  onDelete: () => void;
  testID: string;
  children: ReactNode;
}

/** A pressable card that a swipe to the left, or its accessibility action, deletes. */
export function SwipeToDeleteRow({
  itemId,
  onPress,
  onDelete,
  testID,
  children,
}: SwipeToDeleteRowProps) {
  const { t } = useTranslation();
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A pan with a mouse also ends in `onPress`, possibly just after `onSwipeableClose`.
  const isSwipingRef = useRef(false);

  function resetSwipe() {
    isSwipingRef.current = false;
    swipeableRef.current?.reset();
  }

  useLayoutEffect(resetSwipe, [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      animationOptions={SPRING_CONFIG}
      containerStyle={styles.container}
      childrenContainerStyle={sharedStyles.card}
      renderRightActions={() => (
        <View style={styles.deleteAction}>
          <Icon name="trash-can-outline" tone="surface" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => requestAnimationFrame(() => (isSwipingRef.current = false))}
      onSwipeableOpen={() => {
        onDelete();
        requestAnimationFrame(resetSwipe);
      }}
    >
      <Pressable
        role="button"
        testID={testID}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete();
        }}
        onPress={() => {
          if (!isSwipingRef.current) onPress();
        }}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    </Swipeable>
  );
}

const useStyles = createStylesHook((theme) => ({
  container: { borderRadius: BORDER_RADIUS },
  content: { gap: 2, paddingHorizontal: SPACING.large, paddingVertical: 10 },
  pressed: { backgroundColor: theme.tint },
  deleteAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.huge,
    backgroundColor: theme.accent,
  },
}));
