import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { createStyles, Span, useConfirm, useToast } from '../design';
import { useServices } from '../native/services';

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

const WEB_ADDRESS = /^https?:\/\//i;

/** Renders HTML as its source text and an image as its description, so nothing is ever loaded. */
export function MarkdownInline({ tokens }: { tokens: Token[] }): ReactNode {
  return tokens.map((token, index) => <InlineToken key={index} token={token as MarkedToken} />);
}

function InlineToken({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();
  const children = 'tokens' in token && token.tokens && <MarkdownInline tokens={token.tokens} />;
  switch (token.type) {
    case 'strong':
      return <Span font="bold">{children}</Span>;
    case 'em':
      return <Span font="italic">{children}</Span>;
    case 'del':
      return <Span style={styles.deleted}>{children}</Span>;
    case 'codespan':
      return <Span style={styles.code}>{token.text}</Span>;
    case 'link':
      return WEB_ADDRESS.test(token.href) ? <Link url={token.href}>{children}</Link> : children;
    case 'br':
      return '\n';
    case 'image':
    case 'escape':
      return token.text;
    default:
      return children || token.raw;
  }
}

/** Shows the address first, because a model can give a link any label. */
function Link({ url, children }: { url: string; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { links } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();

  async function openAfterConfirmation() {
    const title = t('assistant.link.title');
    if (await confirm({ title, message: url, confirmLabel: t('assistant.link.open') })) {
      await links.openUrl(url).catch(() => showToast(t('assistant.link.failed'), 'error'));
    }
  }

  return (
    <Span role="link" color="primary" style={styles.link} onPress={openAfterConfirmation}>
      {children}
    </Span>
  );
}

const useStyles = createStyles(({ colors }) => ({
  deleted: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
  code: { fontFamily: MONOSPACE_FONT, fontSize: 14, backgroundColor: colors.surfaceVariant },
}));
