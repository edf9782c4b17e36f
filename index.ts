import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Dimensions } from 'react-native';

import { AppRoot } from '@/app/AppRoot';
import { createDeviceServices } from '@/app/createDeviceServices';
import { lockOrientation } from '@/services/device/lockOrientation';

void preventAutoHideAsync();
void lockOrientation(Dimensions.get('screen'));

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
