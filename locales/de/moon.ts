import type { moon as english } from '../en/moon';
import type { Translation } from '../Translation';

export const moon: Translation<typeof english> = {
  title: 'Mondphasen',
  showInWeek: 'In der Woche anzeigen',
  method: 'Methode',
  methods: { exact: 'Genau', average: 'Mittlerer Zyklus' },
  methodHints: {
    exact: 'Folgt der tatsächlichen Mondbahn, mit Uhrzeiten in deiner Zeitzone.',
    average:
      'Rechnet mit einem gleichmäßigen Zyklus von 29,53 Tagen. Ein Datum kann daher um einen Tag abweichen.',
  },
  exportedTime: 'Um {{time}} ({{timeZone}})',
};
