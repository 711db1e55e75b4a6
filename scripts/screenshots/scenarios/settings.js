import {openTab, scrollToText, tapControl} from '../actions.js';

const openSettings = (page, t) => openTab(page, t('tabs.settings'));

async function tapSettingsRow(page, t, labelKey) {
  await openSettings(page, t);
  await tapControl(page, t(`settings:${labelKey}`));
}

export const scenarios = [
  {name: 'settings', prepare: openSettings},
  {
    name: 'settings-language',
    prepare: (page, t) => tapSettingsRow(page, t, 'translationLanguage'),
  },
  {
    name: 'settings-clear-history',
    prepare: (page, t) => tapSettingsRow(page, t, 'clearHistory.label'),
  },
  {
    name: 'settings-data-sources',
    prepare: (page, t) => tapSettingsRow(page, t, 'dataSources.title'),
  },
  {
    name: 'settings-data-sources-end',
    async prepare(page, t) {
      await tapSettingsRow(page, t, 'dataSources.title');
      await scrollToText(page, 'Material Design Icons');
    },
  },
];
