import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { ListRow, type Tone } from '../../design';
import { formatTime } from '../../i18n/timeFormats';
import type { AuditAction, AuditEventView } from '../../protocol/types.gen';
import { describeEvent } from './describeEvent';

const APPEARANCES: Record<AuditAction, { icon: LucideIcon; tone: Tone }> = {
  sign_in: { icon: LogIn, tone: 'success' },
  sign_out: { icon: LogOut, tone: 'neutral' },
  read: { icon: Eye, tone: 'neutral' },
  write: { icon: Pencil, tone: 'primary' },
  export: { icon: Download, tone: 'warning' },
  delete: { icon: Trash, tone: 'warning' },
  invite: { icon: UserPlus, tone: 'secondary' },
  remove_member: { icon: UserMinus, tone: 'secondary' },
  change_role: { icon: ShieldCheck, tone: 'secondary' },
  change_sso: { icon: KeyRound, tone: 'secondary' },
  enable_healthcare: { icon: ShieldPlus, tone: 'success' },
  emergency_access: { icon: Siren, tone: 'error' },
  rotate_key: { icon: KeyRound, tone: 'neutral' },
  purge: { icon: Trash, tone: 'neutral' },
};
const FAILURE_APPEARANCE = { icon: Ban, tone: 'error' } as const;

export function AuditEventRow({ event, onPress }: { event: AuditEventView; onPress: () => void }) {
  const { t } = useTranslation();
  const name = event.user?.displayName ?? t('audit.deletedAccount');
  return (
    <ListRow
      {...(event.errorCode ? FAILURE_APPEARANCE : APPEARANCES[event.action])}
      title={describeEvent(t, event)}
      subtitle={event.errorCode ? `${t('audit.failed')} · ${name}` : name}
      value={formatTime(event.at)}
      numberOfLines={2}
      onPress={onPress}
    />
  );
}
