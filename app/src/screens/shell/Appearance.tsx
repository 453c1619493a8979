import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import serifFont from '../../../assets/fonts/serif.ttf';
import { PAPER_ICONS } from '../../components/ui/Icon';
import { buildTheme } from '../../constants/theme';
import { i18n } from '../../helpers/i18n';
import { useAppStores } from '../../store/AppStoresProvider';

const SERIF = 'AlmanacSerif';

/** Applies the chosen theme and language. Nothing waits for the serif face: it swaps in when loaded. */
export const Appearance = observer(function Appearance({ children }: PropsWithChildren) {
  const { preferences } = useAppStores();
  const systemScheme = useColorScheme();
  const [hasSerif] = useFonts({ [SERIF]: serifFont });
  const dark = (preferences.theme === 'system' ? systemScheme : preferences.theme) === 'dark';
  const theme = useMemo(() => buildTheme(dark, hasSerif ? SERIF : undefined), [dark, hasSerif]);

  if (!preferences.isLoaded) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme} settings={PAPER_ICONS}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </I18nextProvider>
  );
});
