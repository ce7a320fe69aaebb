import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { searchCountries } from './countries';
import { AppText } from '../components/AppText';
import { Divider } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { ListRow } from '../components/ListRow';
import { FormScreen } from '../components/Screen';
import { LIST_PROPS, PinnedSection } from '../components/scrolling';
import { SearchField } from '../components/SearchField';
import type { ScreenProps } from '../navigation/routes';

export function CountryPickerScreen({ navigation }: ScreenProps<'CountryPicker'>): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <FormScreen title="Country">
      <PinnedSection>
        <SearchField label="Search countries" value={query} onChangeText={setQuery} />
      </PinnedSection>
      <FlatList
        {...LIST_PROPS}
        data={searchCountries(query)}
        keyExtractor={({ code }) => code}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { code, name, flag, callingCode } }) => (
          <ListRow
            title={name}
            leading={<AppText variant="title">{flag}</AppText>}
            trailing={<AppText color="secondaryText">{callingCode}</AppText>}
            onPress={() => navigation.popTo('PhoneEntry', { country: code })}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="earth" title="No country found" message="Try its name or its code." />
        }
      />
    </FormScreen>
  );
}
