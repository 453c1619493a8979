import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { buildTheme } from '../../constants/theme';
import { i18n } from '../../helpers/i18n';
import { WeekGrid } from './WeekGrid';

test.each([
  ['en', 'SunMonTueWedThuFriSat'],
  ['zh', '周一周二周三周四周五周六周日'],
])('names all seven weekdays in %s', async (language, names) => {
  await i18n.changeLanguage(language);
  render(
    <ThemeProvider theme={buildTheme(false)}>
      <WeekGrid cells={[]} />
    </ThemeProvider>,
  );
  expect(screen.root).toHaveTextContent(names);
});
