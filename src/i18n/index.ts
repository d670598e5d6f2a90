import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './locales/en/common.json';
import lessons from './locales/en/lessons.json';
import mockTest from './locales/en/mockTest.json';
import mockTestResult from './locales/en/mockTestResult.json';
import numberWidgets from './locales/en/numberWidgets.json';
import practice from './locales/en/practice.json';
import progress from './locales/en/progress.json';
import recovery from './locales/en/recovery.json';
import richText from './locales/en/richText.json';
import settings from './locales/en/settings.json';
import shapeWidgets from './locales/en/shapeWidgets.json';
import start from './locales/en/start.json';
import widgets from './locales/en/widgets.json';

const en = {
  common,
  lessons,
  mockTest,
  mockTestResult,
  numberWidgets,
  practice,
  progress,
  recovery,
  richText,
  settings,
  shapeWidgets,
  start,
  widgets,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
