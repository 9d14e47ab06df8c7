import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, detectDirectionStyle, radius, spacing, Text } from '../design';
import { MarkdownInline, MONOSPACE_FONT } from './MarkdownInline';

const MIN_CELL_WIDTH = 90;

/** A model's output, drawn with text views only. */
export const Markdown = memo(function Markdown({ text }: { text: string }) {
  return (
    <View style={useStyles().blocks}>
      <Blocks tokens={lexer(text, { gfm: true, breaks: true })} />
    </View>
  );
});

function Blocks({ tokens }: { tokens: Token[] }): ReactNode {
  return tokens.map((token, index) => <Block key={index} token={token as MarkedToken} />);
}

function Block({ token }: { token: MarkedToken }) {
  const styles = useStyles();
  switch (token.type) {
    case 'space':
    case 'def':
    case 'checkbox':
      return null;
    case 'hr':
      return <View style={styles.rule} />;
    case 'heading':
      return (
        <Text selectable role="heading" variant="header" style={detectDirectionStyle(token.text)}>
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'code':
      return (
        <ScrollView horizontal style={styles.codeBlock}>
          <Text selectable style={styles.code}>
            {token.text}
          </Text>
        </ScrollView>
      );
    case 'blockquote':
      return (
        <View style={[styles.blocks, styles.quote]}>
          <Blocks tokens={token.tokens} />
        </View>
      );
    case 'list':
      return <List list={token} />;
    case 'table':
      return <Table table={token} />;
    default:
      return (
        <Text selectable style={detectDirectionStyle(token.raw)}>
          <MarkdownInline tokens={[token]} />
        </Text>
      );
  }
}

function getListMarker(list: Tokens.List, item: Tokens.ListItem, index: number): string {
  if (item.task) return item.checked ? '☑' : '☐';
  return list.ordered ? `${Number(list.start) + index}.` : '•';
}

function List({ list }: { list: Tokens.List }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {list.items.map((item, index) => (
        <View
          key={index}
          style={[styles.listItem, detectDirectionStyle(item.text) && styles.reversed]}
        >
          <Text color="textTertiary">{getListMarker(list, item, index)}</Text>
          <View style={[styles.list, styles.fill]}>
            <Blocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

function Table({ table }: { table: Tokens.Table }) {
  const styles = useStyles();
  const width = table.header.length * MIN_CELL_WIDTH;
  return (
    <ScrollView horizontal style={styles.table} contentContainerStyle={styles.grow}>
      <View style={[styles.grow, { width }]}>
        {[table.header, ...table.rows].map((cells, rowIndex) => (
          <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.head : styles.rule]}>
            {cells.map((cell, cellIndex) => (
              <View key={cellIndex} style={styles.cell}>
                <Text variant={cell.header ? 'metaStrong' : 'meta'} align={cell.align ?? undefined}>
                  <MarkdownInline tokens={cell.tokens} />
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  blocks: { gap: spacing.md },
  rule: { borderTopWidth: 1, borderColor: colors.outline },
  quote: { paddingStart: spacing.md, borderStartWidth: 3, borderColor: colors.outline },
  codeBlock: { borderRadius: radius.control, backgroundColor: colors.surfaceVariant },
  code: { padding: spacing.md, fontFamily: MONOSPACE_FONT, fontSize: 14, lineHeight: 20 },
  list: { gap: spacing.xs },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  reversed: { flexDirection: 'row-reverse' },
  table: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.control },
  head: { backgroundColor: colors.surfaceVariant },
  row: { flexDirection: 'row' },
  cell: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
