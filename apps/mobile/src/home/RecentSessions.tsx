import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, SectionLabel, sizes, SkeletonList, Text, Touchable } from '../design';
import { SessionRow } from '../history/SessionRow';
import { useRecentSessions } from '../history/useSessions';
import { formatShortDate } from '../i18n/timeFormats';

const ROW_COUNT = 3;

/** Hidden when there are none or they cannot be loaded; History explains either case. */
export function RecentSessions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data, isPending } = useRecentSessions();

  if (isPending) {
    return <SkeletonList rowCount={1} />;
  }
  if (!data?.items.length) {
    return null;
  }
  return (
    <View>
      <SectionLabel
        action={
          <Touchable onPress={() => navigation.navigate('History')} style={styles.link}>
            <Text variant="metaStrong" color="primary">
              {t('home.seeAll')}
            </Text>
          </Touchable>
        }
      >
        {t('home.recent')}
      </SectionLabel>
      {data.items.slice(0, ROW_COUNT).map(session => (
        <SessionRow key={session.id} session={session} time={formatShortDate(session.createdAt)} />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
