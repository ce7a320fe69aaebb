import { useDeferredValue, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ContactRow } from './ContactRow';
import { ContactsStatus } from './ContactsStatus';
import { SelectedMembers } from './SelectedMembers';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { Divider, SectionTitle } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LIST_PROPS, PinnedSection } from '../../components/scrolling';
import { TextField } from '../../components/TextField';
import { isNumberLike, searchContacts } from '../contactIndex';
import { useContacts } from '../hooks/useContacts';
import type { MemberSelection } from '../hooks/useMemberSelection';

interface MemberPickerProps extends PropsWithChildren {
  selection: MemberSelection;
  /** Shown above the search field, except while its room is needed for matches. */
  topField?: ReactNode;
}

function describeCapacity({ members, remainingCapacity }: MemberSelection): string {
  const capacityText =
    remainingCapacity > 0 ? `room for ${remainingCapacity} more` : 'no room left';
  return `${members.length} selected · ${capacityText}`;
}

/** One field searches contacts and takes typed numbers. `children` scroll above the contacts. */
export function MemberPicker({ selection, topField, children }: MemberPickerProps): ReactNode {
  const contactsResult = useContacts();
  const { contacts } = contactsResult;
  const [prefersKeypad, setPrefersKeypad] = useState<boolean>();
  const query = useDeferredValue(selection.query.trim());
  const matches = useMemo(() => searchContacts(contacts ?? [], query), [contacts, query]);
  const isSearchingByName = query !== '' && !isNumberLike(query);
  const label = contacts ? 'Name or phone number' : 'Phone number';

  function renderFieldButton(): ReactNode {
    if (isNumberLike(selection.query)) {
      return <Button label="Add" variant="plain" isCompact onPress={selection.addTypedNumber} />;
    }
    if (selection.query) {
      return <IconButton label="Clear" icon="close" onPress={() => selection.setQuery('')} />;
    }
    if (!contacts) return null;
    return (
      <IconButton
        label={prefersKeypad ? 'Type a name' : 'Use the keypad'}
        icon={prefersKeypad ? 'text' : 'keypad'}
        onPress={() => setPrefersKeypad(!prefersKeypad)}
      />
    );
  }

  return (
    <>
      <PinnedSection>
        {!isSearchingByName && topField}
        <TextField
          // iOS keeps an open keyboard when its type changes, so the field is mounted again.
          key={String(prefersKeypad)}
          autoFocus={prefersKeypad !== undefined}
          label={label}
          isLabelHidden
          placeholder={label}
          autoCorrect={false}
          keyboardType={prefersKeypad || !contacts ? 'phone-pad' : 'default'}
          submitBehavior="submit"
          value={selection.query}
          onChangeText={selection.setQuery}
          onSubmitEditing={selection.addTypedNumber}
          errorText={selection.errorText}
          leading={<Icon name={contacts ? 'search' : 'call'} size={20} />}
          trailing={renderFieldButton()}
        />
      </PinnedSection>
      <FlatList
        {...LIST_PROPS}
        data={matches}
        keyExtractor={({ id }) => id}
        windowSize={7}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <ContactRow contact={item} selection={selection} />}
        ListHeaderComponent={
          isSearchingByName ? undefined : (
            <View style={styles.header}>
              <SectionTitle>{describeCapacity(selection)}</SectionTitle>
              <SelectedMembers selection={selection} />
              {children}
              {(!query || matches.length > 0) && <SectionTitle>Contacts</SectionTitle>}
              <ContactsStatus {...contactsResult} />
            </View>
          )
        }
        ListEmptyComponent={
          isSearchingByName ? (
            <AppText color="secondaryText" isCentered style={styles.noMatch}>
              No contact has that name. Type their phone number instead.
            </AppText>
          ) : undefined
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingBottom: 4 },
  noMatch: { padding: 24 },
});
