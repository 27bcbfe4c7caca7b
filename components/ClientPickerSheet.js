import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useServices } from '../contexts/ServicesContext';
import useAction from '../hooks/useAction';
import usePagedQuery from '../hooks/usePagedQuery';
import { findClientByName, insertClient, listClients } from '../repositories/clients';
import ActionBar from './common/ActionBar';
import BottomSheet from './common/BottomSheet';
import Button from './common/Button';
import ConfirmSheet from './common/ConfirmSheet';
import EmptyState from './common/EmptyState';
import FilterBar, { SearchField } from './common/FilterBar';
import ListRow from './common/ListRow';
import PagedList from './common/PagedList';

/** Asks before a second client gets the name of existingClient. */
export function SameNameSheet({ existingClient: { name, city, phone }, ...bottomSheetProps }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('clients.sameName.title')}
      message={t('clients.sameName.message', {
        client: [name, city, phone].filter(Boolean).join(' · '),
      })}
      confirmLabel={t('clients.sameName.confirm')}
      confirmVariant="primary"
      {...bottomSheetProps}
    />
  );
}

/** Searches the clients, or adds one under the typed name. onSelect receives { id, name }. */
export default function ClientPickerSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const { createId, database } = useServices();
  const [query, setQuery] = useState('');
  const [existingClient, setExistingClient] = useState(null);
  const result = usePagedQuery(listClients, { query });
  const name = query.trim();
  // Above the keyboard, a small screen has space for either the matches or the button.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const showsAddButton = !isKeyboardVisible || result.data?.length === 0;

  async function addClient() {
    const client = { id: createId(), name };
    await database.runTransaction(insertClient, client);
    onSelect(client);
  }

  const [addUnlessNameExists, isPending] = useAction(async () => {
    const client = await database.runQuery(findClientByName, name);
    if (client) setExistingClient(client);
    else await addClient();
  });

  if (existingClient) {
    return (
      <SameNameSheet
        existingClient={existingClient}
        onConfirm={addClient}
        onClose={() => setExistingClient(null)}
      />
    );
  }

  return (
    <BottomSheet isTall title={t('clients.picker.title')} onClose={onClose}>
      <FilterBar>
        <SearchField label={t('clients.picker.search')} value={query} onChangeText={setQuery} />
      </FilterBar>
      <PagedList
        result={result}
        renderRow={(client) => (
          <ListRow title={client.name} subtitle={client.city} onPress={() => onSelect(client)} />
        )}
        emptyState={
          <EmptyState
            icon="person-add-outline"
            title={t(name === '' ? 'clients.emptyTitle' : 'clients.noMatchTitle')}
            message={t('clients.picker.emptyMessage')}
          />
        }
      />
      {showsAddButton && (
        <ActionBar>
          <Button
            icon="add"
            label={t('clients.picker.add')}
            disabled={name === ''}
            isPending={isPending}
            onPress={addUnlessNameExists}
          />
        </ActionBar>
      )}
    </BottomSheet>
  );
}
