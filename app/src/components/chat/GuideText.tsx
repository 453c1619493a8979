import cjkFriendly from 'markdown-it-cjk-friendly';
import type { ReactElement } from 'react';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import { SPACE, TYPE, themedStyles } from '../../constants/theme';

// The package brings no types for its parser. Without the plugin, bold beside Chinese punctuation shows its asterisks.
const PARSER = (MarkdownIt as () => { use: (plugin: unknown) => object })().use(cjkFriendly);

/** An image would be fetched from wherever it points, and a link would lead there: a link keeps only its words. */
const RULES: RenderRules = {
  image: () => null,
  link: (_node, words) => words,
  blocklink: (_node, words) => words,
};

/** Markdown written by the guide. */
export function GuideText({ text }: { text: string }): ReactElement {
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={useStyles()}>
      {text}
    </Markdown>
  );
}

const useStyles = themedStyles((palette) => {
  const code = { backgroundColor: palette.fill, borderWidth: 0 };
  return {
    body: { ...TYPE.body, color: palette.text, gap: SPACE.md },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: TYPE.heading,
    heading2: TYPE.heading,
    heading3: TYPE.heading,
    strong: { fontWeight: '600' },
    blockquote: {
      marginLeft: 0,
      paddingHorizontal: SPACE.md,
      borderLeftWidth: 2,
      borderColor: palette.accent,
      backgroundColor: 'transparent',
    },
    bullet_list: { gap: SPACE.sm },
    ordered_list: { gap: SPACE.sm },
    bullet_list_icon: { marginLeft: 0 },
    ordered_list_icon: { marginLeft: 0 },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    hr: { backgroundColor: palette.border },
    table: { borderColor: palette.border },
    tr: { borderColor: palette.border },
  };
});
