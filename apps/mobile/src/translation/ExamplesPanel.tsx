import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useMe } from '../api/useMe';
import { createStyles, Panel, SectionLabel, spacing, Span, Text, Touchable } from '../design';
import { useServices } from '../native/services';
import { extractPhrase, fetchExamples } from './tatoeba';

interface ExamplesPanelProps {
  text: string;
  sourceLang: string;
  targetLang: string;
}

/** Renders nothing while Tatoeba is slow, refuses or has no example. */
export function ExamplesPanel({ text, sourceLang, targetLang }: ExamplesPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tatoebaUrl, links } = useServices();
  const phrase = extractPhrase(text) ?? '';
  // The lookup discloses the text to a third party, so the account must be known not to be healthcare.
  const isLookupAllowed = useMe().data?.accountType === 'standard';

  const { data: examples = [] } = useQuery({
    queryKey: ['examples', phrase, sourceLang, targetLang],
    queryFn: ({ signal }) => fetchExamples(tatoebaUrl, { phrase, sourceLang, targetLang }, signal),
    enabled: isLookupAllowed && phrase !== '',
    staleTime: Infinity,
  });

  if (examples.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('translation.examples.title')}</SectionLabel>
      <Panel style={styles.panel}>
        {examples.map(example => (
          <Touchable key={example.id} role="link" onPress={() => links.openUrl(example.url)}>
            <Text language={sourceLang}>
              <HighlightedText text={example.text} phrase={phrase} />
            </Text>
            <Text color="textSecondary" language={targetLang}>
              {example.translatedText}
            </Text>
            <Text variant="meta" color="textTertiary" style={styles.credit}>
              {[example.author, t('translation.examples.source'), example.license]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Touchable>
        ))}
      </Panel>
    </>
  );
}

function HighlightedText({ text, phrase }: { text: string; phrase: string }) {
  const start = text.toLowerCase().indexOf(phrase.toLowerCase());
  if (start === -1) {
    return text;
  }
  const end = start + phrase.length;
  return (
    <>
      {text.slice(0, start)}
      <Span color="primary" font="bold">
        {text.slice(start, end)}
      </Span>
      {text.slice(end)}
    </>
  );
}

const useStyles = createStyles(() => ({
  panel: { gap: spacing.lg },
  credit: { marginTop: spacing.xs },
}));
