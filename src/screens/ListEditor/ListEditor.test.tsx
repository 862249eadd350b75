import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import * as priceUtils from '../../libs/utils/price.utils';
import {
  createSignedInFakes,
  getCurrentRouteName,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import type { Item } from '../../types/generated';

const ITEMS = [
  { name: 'Teapot', priceIsk: 14990, shop: 'Kokka' },
  { name: 'Glass', priceIsk: 3490, quantity: 6 },
  { name: 'Tent', priceIsk: 64995, isPriceEstimated: true },
];

async function renderEditor(items: Partial<Item>[] = ITEMS) {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user, { title: 'Wedding list', items });
  const otherList = api.seedList(user, { title: 'Jólin' });
  await renderApp(device);
  await openScreen('ListEditor', { listId: list.id });
  const getServerNames = (listId = list.id) =>
    api.getList(listId)?.items.map(item => item.name);
  return { api, device, list, otherList, getServerNames };
}

const getRow = (name: string) =>
  screen.getByRole('button', { name: new RegExp(`^${name},`) });
const getRowNames = () =>
  screen.getAllByText(/^(Teapot|Glass|Tent)$/).map(text => text.props.children);
const swipeRow = (name: string) =>
  act(async () => fireEvent(getRow(name), 'swipeableOpen'));
const runAccessibilityAction = (name: string, actionName: string) =>
  act(async () =>
    fireEvent(getRow(name), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );

afterEach(() => jest.restoreAllMocks());

describe('content', () => {
  test('says how to add a gift when the list is empty', async () => {
    await renderEditor([]);
    expect(
      screen.getByText('Add a gift by link, scan, photo or from ideas'),
    ).toBeVisible();
  });

  test('labels a row with its name, shop, price and quantity', async () => {
    await renderEditor();
    expect(getRow('Teapot')).toHaveAccessibleName(
      /^Teapot, Kokka, 14\.990\skr\., Quantity 1$/,
    );
  });

  test('marks an estimated price', async () => {
    await renderEditor();
    expect(screen.getByText('about 64.995 kr.')).toBeVisible();
  });

  test('shows only the percentage after a refresh on focus', async () => {
    const { api, list } = await renderEditor([{ quantity: 6 }]);
    await pressControl('List settings');
    api.reserve(list.items[0].id, 2);
    await pressControl('Back');
    await screen.findByText('33% reserved');
    expect(screen.getAllByText(/reserved/)).toHaveLength(1);
  });

  test('explains "No spoilers" on tap', async () => {
    await renderEditor();
    await pressControl('No spoilers');
    expect(screen.getByText(/never which gifts or by whom/)).toBeOnTheScreen();
  });

  test('opens the item form for a row', async () => {
    await renderEditor();
    await pressControl(/^Glass,/);
    expect(getCurrentRouteName()).toBe('ItemForm');
  });

  test('does not open the item form when a press ends a swipe', async () => {
    await renderEditor();
    fireEvent(getRow('Glass'), 'pressIn', {
      nativeEvent: { pageX: 200, pageY: 300 },
    });
    fireEvent.press(getRow('Glass'), {
      nativeEvent: { pageX: 120, pageY: 300 },
    });
    expect(getCurrentRouteName()).toBe('ListEditor');
  });

  test('leads back to My Lists when the list is unavailable', async () => {
    await renderApp(createSignedInFakes().device);
    await openScreen('ListEditor', { listId: 'deleted-list' });
    await pressControl('Back to my lists');
    expect(getCurrentRouteName()).toBe('MyLists');
  });
});

describe('editing', () => {
  test('saves the star', async () => {
    const { api, list } = await renderEditor();
    await pressControl('Most wanted: Glass', 'switch');
    await waitFor(() =>
      expect(api.getList(list.id)?.items[1].favourite).toBe(true),
    );
  });

  test('saves the order after a drag', async () => {
    const { getServerNames } = await renderEditor();
    const { onReorder } = screen.UNSAFE_getByType(ReorderableList).props;
    await act(async () => onReorder({ from: 0, to: 2 }));
    await waitFor(() =>
      expect(getServerNames()).toEqual(['Glass', 'Tent', 'Teapot']),
    );
  });

  test('restores the order when a move cannot be stored', async () => {
    const { device } = await renderEditor();
    device.disk.isFull = true;
    await runAccessibilityAction('Teapot', 'moveDown');
    await screen.findByText(/^Not saved/);
    expect(getRowNames()).toEqual(['Teapot', 'Glass', 'Tent']);
  });

  test('moves a row with an accessibility action', async () => {
    await renderEditor();
    await runAccessibilityAction('Tent', 'moveUp');
    expect(getRowNames()).toEqual(['Teapot', 'Tent', 'Glass']);
  });

  test('moves a row to the top from its menu', async () => {
    await renderEditor();
    await pressControl('Move, copy or delete: Tent');
    await pressControl('Move to top');
    await waitFor(() =>
      expect(getRowNames()).toEqual(['Tent', 'Teapot', 'Glass']),
    );
  });

  test('removes a swiped row', async () => {
    await renderEditor();
    await swipeRow('Glass');
    await waitFor(() => expect(getRowNames()).toEqual(['Teapot', 'Tent']));
  });

  test('announces a deletion by accessibility action', async () => {
    await renderEditor();
    await runAccessibilityAction('Teapot', 'delete');
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        '“Teapot” removed',
      ),
    );
  });

  test('restores a deleted row at its index on undo', async () => {
    await renderEditor();
    await swipeRow('Glass');
    await pressControl('Undo');
    await waitFor(() =>
      expect(getRowNames()).toEqual(['Teapot', 'Glass', 'Tent']),
    );
  });

  test('copies an item to another list', async () => {
    const { otherList, getServerNames } = await renderEditor();
    await pressControl('Move, copy or delete: Glass');
    await pressControl('Copy to another list');
    await pressControl(/^Jólin,/);
    await waitFor(() =>
      expect(getServerNames(otherList.id)).toEqual(['Glass']),
    );
  });
});

describe('sync', () => {
  test('shows the offline banner until the connection returns', async () => {
    const { device } = await renderEditor();
    await act(async () => device.setConnected(false));
    await screen.findByText('Offline – changes will sync');
    await act(async () => device.setConnected(true));
    await waitFor(() =>
      expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen(),
    );
  });

  test('reports a rejected edit by item name', async () => {
    const { api } = await renderEditor();
    api.failNext('updateItem', { status: 404, code: 'item_not_found' });
    await pressControl('Most wanted: Glass', 'switch');
    expect(
      await screen.findByText(/^“Glass”: .* the gift had been deleted/),
    ).toBeVisible();
  });

  test('reports how many units are already reserved', async () => {
    const { api } = await renderEditor();
    api.failNext('updateItem', {
      status: 409,
      code: 'already_reserved',
      reservedUnits: 4,
    });
    await pressControl('Most wanted: Glass', 'switch');
    expect(
      await screen.findByText(/^“Glass”: 4 already reserved/),
    ).toBeVisible();
  });

  test('shortens a long name in the report of a rejected edit', async () => {
    const { api } = await renderEditor([{ name: 'x'.repeat(120) }]);
    api.failNext('updateItem', { status: 404, code: 'item_not_found' });
    await pressControl(/^Most wanted/, 'switch');
    expect(await screen.findByText(/^“x{30}…”/)).toBeVisible();
  });

  test('lists several rejected edits in a sheet', async () => {
    const { api } = await renderEditor();
    api.failNext('updateItem', { status: 404, code: 'item_not_found' });
    await pressControl('Most wanted: Glass', 'switch');
    await screen.findByText(/^“Glass”/);
    api.failNext('updateItem', { status: 404, code: 'item_not_found' });
    await pressControl('Most wanted: Tent', 'switch');
    await pressControl('Show');
    expect(screen.getAllByText(/^“(Glass|Tent)”/)).toHaveLength(2);
  });

  test('dismisses a rejected edit', async () => {
    const { api } = await renderEditor();
    api.failNext('updateItem', { status: 404, code: 'item_not_found' });
    await pressControl('Most wanted: Glass', 'switch');
    await pressControl('OK');
    await waitFor(() =>
      expect(screen.queryByText(/^“Glass”/)).not.toBeOnTheScreen(),
    );
  });
});

// Each render of a row formats its price once, so the calls identify the rendered rows.
describe('rendering', () => {
  test('re-renders only the edited row', async () => {
    const { api, list } = await renderEditor();
    const formatPrice = jest.spyOn(priceUtils, 'formatPrice');
    await pressControl('Most wanted: Glass', 'switch');
    await waitFor(() =>
      expect(api.getList(list.id)?.items[1].favourite).toBe(true),
    );
    expect(new Set(formatPrice.mock.calls.flat())).toEqual(new Set([3490]));
  });

  test('renders only the first rows of 500', async () => {
    const formatPrice = jest.spyOn(priceUtils, 'formatPrice');
    await renderEditor(
      Array.from({ length: 500 }, (_, index) => ({ priceIsk: index + 1 })),
    );
    expect(Math.max(...formatPrice.mock.calls.flat())).toBe(10);
  });
});
