import type {IconName} from '../../Components';
import type {ColorName, Tone} from '../../constant/palette';
import type {StopStatus} from '../../domain/stop';

export const STATUS_LOOKS: Record<
  StopStatus,
  {tone: Tone; icon?: IconName; pin: ColorName}
> = {
  pending: {tone: 'neutral', pin: 'slate'},
  en_route: {tone: 'info', icon: 'navigate', pin: 'primary'},
  arrived: {tone: 'info', icon: 'location', pin: 'primary'},
  completed: {tone: 'success', icon: 'checkmark', pin: 'green'},
  failed: {tone: 'danger', icon: 'close', pin: 'red'},
  cancelled: {tone: 'warning', icon: 'ban', pin: 'brown'},
};
