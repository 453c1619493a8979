import { LANGUAGES, type Language } from '@astrology/contract/primitives';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { makeAutoObservable, runInAction } from 'mobx';
import { i18n } from '../helpers/i18n';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const LANGUAGE_KEY = 'preference/language';
const THEME_KEY = 'preference/theme';

/** Choices that belong to the device and apply before sign-in. */
export class PreferenceStore {
  language: Language = getLocales()[0].languageCode === 'zh' ? 'zh' : 'en';
  theme: ThemeChoice = 'system';
  isLoaded = false;

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  async load(): Promise<void> {
    // Storage that cannot be read leaves the defaults, and must not keep the app from opening.
    const saved = new Map(await AsyncStorage.multiGet([LANGUAGE_KEY, THEME_KEY]).catch(() => []));
    const language = LANGUAGES.find((each) => each === saved.get(LANGUAGE_KEY)) ?? this.language;
    await i18n.changeLanguage(language);
    runInAction(() => {
      this.language = language;
      this.theme = THEME_CHOICES.find((each) => each === saved.get(THEME_KEY)) ?? this.theme;
      this.isLoaded = true;
    });
  }

  async setLanguage(language: Language): Promise<void> {
    this.language = language;
    await i18n.changeLanguage(language);
    await AsyncStorage.setItem(LANGUAGE_KEY, language);
  }

  async setTheme(theme: ThemeChoice): Promise<void> {
    this.theme = theme;
    await AsyncStorage.setItem(THEME_KEY, theme);
  }
}
