import { NavigationContext } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { ServicesContext } from '../../contexts/ServicesContext';
import useQuery from '../../hooks/useQuery';
import { listClients } from '../../repositories/clients';
import { createTestDatabase } from '../support/createTestDatabase';
import { seedClient } from '../support/seedRecords';

test.each([
  { isFocused: true, expectedCount: 1 },
  { isFocused: false, expectedCount: 0 },
])(
  'has $expectedCount new rows after a commit if isFocused is $isFocused',
  async ({ isFocused, expectedCount }) => {
    const database = await createTestDatabase();
    const navigation = { isFocused: jest.fn(() => true), addListener: () => noop };
    const Providers = ({ children }) => (
      <ServicesContext value={{ database }}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </ServicesContext>
    );
    const { result } = renderHook(() => useQuery(listClients, {}), { wrapper: Providers });
    await waitFor(() => expect(result.current.data).toEqual([]));
    navigation.isFocused.mockReturnValue(isFocused);

    await act(async () => {
      await seedClient(database);
      await database.runQuery(noop);
    });

    expect(result.current.data).toHaveLength(expectedCount);
  },
);
