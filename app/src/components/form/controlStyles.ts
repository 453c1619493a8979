import { RADIUS, SIZE, SPACE, TYPE, themedStyles } from '../../constants/theme';

export const useControlStyles = themedStyles((palette) => ({
  box: {
    minHeight: SIZE.input,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.danger },
  text: { fontSize: TYPE.body.fontSize, color: palette.text },
  placeholder: { fontSize: TYPE.body.fontSize, color: palette.muted },
}));
