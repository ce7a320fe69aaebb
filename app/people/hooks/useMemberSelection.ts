import { useState } from 'react';

import type { RefusalReason } from '../../../domain/errors';
import { mergeByPhone, type Member } from '../../../domain/group';
import { getPhoneCountry, normalizePhoneNumber } from '../../../domain/phoneNumber';
import { useCurrentUser } from '../../auth/UserContext';
import { getReasonText } from '../../errors/getErrorText';
import { isNumberLike } from '../contactIndex';

interface SelectionRules {
  initialMembers?: Member[];
  capacity: number;
  fullReason: RefusalReason;
  /** Numbers that are in the meeting already. */
  invitedPhones?: string[];
}

export interface MemberSelection {
  members: Member[];
  invitedPhones: string[];
  remainingCapacity: number;
  /** A name to search for, or a phone number. */
  query: string;
  errorText?: string;
  setQuery: (query: string) => void;
  /** Adds all or none. Returns the new selection, or `undefined` after setting `errorText`. */
  addMembers: (candidates: Member[]) => Member[] | undefined;
  /** Adds the query if it is a number. Returns like `addMembers`. */
  addTypedNumber: () => Member[] | undefined;
  removePhones: (phones: string[]) => void;
}

export function useMemberSelection(rules: SelectionRules): MemberSelection {
  const { initialMembers = [], capacity, fullReason, invitedPhones = [] } = rules;
  const ownPhone = useCurrentUser().phone;
  const [members, setMembers] = useState(initialMembers);
  const [query, setQuery] = useState('');
  const [errorText, setErrorText] = useState<string>();

  function refuseInput(text: string): undefined {
    setErrorText(text);
  }

  function addMembers(candidates: Member[]): Member[] | undefined {
    const uninvitedMembers = candidates.filter(({ phone }) => !invitedPhones.includes(phone));
    if (uninvitedMembers.length === 0) {
      const subject = candidates.length === 1 ? 'That person is' : 'Those people are';
      return refuseInput(`${subject} already invited.`);
    }
    const newMembers = mergeByPhone([...members, ...uninvitedMembers]);
    if (newMembers.length > capacity) return refuseInput(getReasonText(fullReason));
    setMembers(newMembers);
    setQuery('');
    setErrorText(undefined);
    return newMembers;
  }

  return {
    members,
    invitedPhones,
    remainingCapacity: Math.max(0, capacity - members.length),
    query,
    errorText,
    addMembers,
    setQuery(newQuery) {
      setQuery(newQuery);
      setErrorText(undefined);
    },
    addTypedNumber() {
      if (!isNumberLike(query)) return members;
      const result = normalizePhoneNumber(query, getPhoneCountry(ownPhone));
      if (!result.isValid) return refuseInput(getReasonText(result.reason));
      return addMembers([{ phone: result.phone, label: '' }]);
    },
    removePhones(phones) {
      setMembers(members.filter(({ phone }) => !phones.includes(phone)));
      setErrorText(undefined);
    },
  };
}
