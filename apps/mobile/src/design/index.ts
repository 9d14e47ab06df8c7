export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { Button, type ButtonProps } from './Button';
export { Chip, ChipRow } from './Chip';
export { useConfirm, type ConfirmOptions } from './ConfirmProvider';
export { DesignProvider } from './DesignProvider';
export { EmptyState, ErrorState } from './EmptyState';
export { HeaderPill } from './HeaderPill';
export { Icon, IconTile } from './Icon';
export { IconButton } from './IconButton';
export { Input } from './Input';
export { Introduction } from './Introduction';
export { ListGroup } from './ListGroup';
export { ListRow, type ListRowProps } from './ListRow';
export { Modal } from './Modal';
export { Panel } from './Panel';
export { ProgressBar } from './ProgressBar';
export { Row } from './Row';
export { Screen, ScreenBannerContext, ScreenNoticeContext } from './Screen';
export { ActivityContext, useIsScreenLocked } from './screenLock';
export { SearchField } from './SearchField';
export { SectionLabel } from './SectionLabel';
export { Sheet } from './Sheet';
export { Skeleton, SkeletonList, SkeletonPanels } from './Skeleton';
export { StatusPill } from './StatusPill';
export { SwitchRow } from './SwitchRow';
export { TalkOrb } from './TalkOrb';
export { Span, Text } from './Text';
export { detectDirectionStyle } from './textDirection';
export { TextField } from './TextField';
export { createStyles, useTheme } from './theme';
export { useToast } from './ToastProvider';
export {
  fonts,
  LIMITED_FONT_SCALE,
  motion,
  radius,
  sizes,
  spacing,
  type ColorName,
  type TextVariant,
  type Tone,
} from './tokens';
export { Touchable } from './Touchable';
export { useIsNarrowWindow } from './useIsNarrowWindow';
