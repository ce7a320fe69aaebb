import type { Member } from '../../domain/group';
import { formatPhoneNumber, getPhoneSuffix } from '../../domain/phoneNumber';
import { pickAvatarColor } from '../../domain/user';
import type { AvatarProps } from '../components/Avatar';
import { getShortName } from '../locale/phrases';

export function getMemberName({ label, phone }: Member): string {
  return label || formatPhoneNumber(phone);
}

export function getMemberShortName({ label, phone }: Member): string {
  return getShortName({ phoneSuffix: getPhoneSuffix(phone) }, label);
}

export function getLabelAvatar(label: string): AvatarProps {
  return label ? { name: label, color: pickAvatarColor(label) } : {};
}
