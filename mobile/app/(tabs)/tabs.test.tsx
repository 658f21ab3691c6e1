import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { launch, moveApp, pass, requestsTo, server, tap } from '@/testing/refuel-app';
import { RECEIPT, stationsInRow } from '@/testing/tab-samples';

// The tabs with the phone's own map and links, and the note sync's timing, which a browser test cannot hold still.

const mockAnimate = jest.fn();
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: (props) => <View testID="marker" {...props} /> };
});
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

const markers = () => screen.queryAllByTestId('marker');

async function openMap(stations) {
  server.replies['GET /stations'] = stations;
  await launch();
  fireEvent(screen.getByRole('button', { name: 'Show my position' }), 'layout', {
    nativeEvent: { layout: { width: 360, height: 520 } },
  });
  await pass();
  fireEvent(screen.getByTestId('map'), 'mapReady');
  await pass(1000);
}

describe('the map', () => {
  test('centres on the driver, and its markers show prices and stop redrawing', async () => {
    await openMap(stationsInRow(1));
    expect(mockAnimate.mock.lastCall[0]).toMatchObject({ latitude: 52.52, longitude: 13.405 });
    expect(markers().map(({ props }) => props)).toMatchObject([
      {
        coordinate: { latitude: 52.523, longitude: 13.405 },
        accessibilityLabel: 'Row 0, Super E10: €1.700',
        tracksViewChanges: false,
      },
    ]);
  });

  test('asks for the stations of the region it is moved to, draws at most 150 of 500, and stays there', async () => {
    await openMap(stationsInRow(1));
    mockAnimate.mockClear();
    const crowd = stationsInRow(500).map((station, n) => ({
      ...station,
      lat: 47.9 + (n % 25) * 0.016,
      lng: 11.4 + Math.floor(n / 25) * 0.02,
    }));
    server.replies['GET /stations'] = jest.fn(() => [200, crowd]);
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
      latitude: 48.1,
      longitude: 11.6,
      latitudeDelta: 0.4,
      longitudeDelta: 0.42,
    });
    await pass();
    await pass();
    expect(server.replies['GET /stations'].mock.lastCall[0].params).toEqual({
      lat: 48.1,
      lng: 11.6,
      limit: 500,
    });
    expect(markers().length).toBeGreaterThan(30);
    expect(markers().length).toBeLessThanOrEqual(150);
    expect(mockAnimate).not.toHaveBeenCalled();
  });

  test('opens a station, whose Navigate goes to the phone’s maps app or says that there is none', async () => {
    await openMap(stationsInRow(1));
    fireEvent.press(markers()[0]);
    await pass();
    Linking.openURL.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('No activity'));
    await tap('Navigate');
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.OS === 'ios'
        ? 'https://maps.apple.com/?daddr=52.523,13.405&dirflg=d'
        : 'geo:52.523,13.405?q=52.523,13.405',
    );
    await tap('Navigate');
    expect(screen.getByText(/No maps app/)).toBeTruthy();
  });
});

describe('a note', () => {
  const PATCH = 'PATCH /receipts/receipt-1';
  const mileage = () => screen.getByLabelText('Mileage in km');

  async function saveMileage() {
    fireEvent.changeText(mileage(), '85200');
    await pass();
    await tap('Save notes');
  }

  async function openReceipt() {
    Object.assign(server.replies, { 'GET /receipts': [RECEIPT], 'GET /receipts/receipt-1': RECEIPT });
    await launch();
    fireEvent.press(screen.getByRole('tab', { name: 'Receipts' }));
    await pass();
    await tap(/Nordlicht Hafen/);
  }

  test('is sent again until the server answers', async () => {
    await openReceipt();
    server.replies[PATCH] = () => [502, 'Bad gateway'];
    await saveMileage();
    expect(screen.getByText(/Saved on this phone\./)).toBeTruthy();
    server.replies[PATCH] = RECEIPT;
    await pass(10_000);
    await pass(30_000);
    expect(requestsTo(PATCH).map(({ body }) => body)).toEqual([{ mileageKm: 85_200 }, { mileageKm: 85_200 }]);
    expect(screen.getByText('Saved and synced.')).toBeTruthy();
  });

  test('is not undone by a slow read that began before it was sent', async () => {
    await openReceipt();
    let answer;
    server.replies['GET /receipts/receipt-1'] = () => new Promise((resolve) => (answer = resolve));
    server.replies[PATCH] = { ...RECEIPT, mileageKm: 85_200 };
    await moveApp('active');
    await saveMileage();
    await act(async () => answer([200, RECEIPT]));
    await pass();
    expect(screen.getByText('Saved and synced.')).toBeTruthy();
    expect(mileage().props.value).toBe('85,200');
  });

  test('that the server refuses stays on the phone with the reason, and can be sent again', async () => {
    await openReceipt();
    server.replies[PATCH] = () => [404, { code: 'NOT_FOUND', message: 'No such receipt' }];
    await saveMileage();
    await pass(30_000);
    expect(screen.getByText('No such receipt')).toBeTruthy();
    expect(requestsTo(PATCH)).toHaveLength(1);
    server.replies[PATCH] = RECEIPT;
    await tap('Save notes');
    expect(requestsTo(PATCH)[1].body).toEqual({ mileageKm: 85_200 });
    expect(screen.getByText('Saved and synced.')).toBeTruthy();
  });
});
