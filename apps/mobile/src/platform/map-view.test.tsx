import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform, Pressable, View } from 'react-native';
import { MapView } from './map-view';

const LUGANO = { lat: 46, lng: 9 };
const VIEW = { bounds: [8.9, 45.9, 9.1, 46.1], zoom: 11 };

const map = (props) => (
  <MapView
    label="Map"
    colors={{ ground: 'beige', action: 'green' }}
    centre={LUGANO}
    radiusKm={10}
    markers={[]}
    {...props}
  />
);
const native = (type) => screen.UNSAFE_getByType(type).props;

test('the camera holds the circle, west to north, and follows its centre', () => {
  render(map({ showsRing: true }));
  const { bounds, initialViewState } = native('Camera');
  expect(bounds.map((degrees) => degrees.toFixed(2))).toEqual(['8.86', '45.90', '9.14', '46.10']);
  expect(initialViewState).toEqual({ bounds });
  expect(native('GeoJSONSource').data.coordinates[0]).toEqual([9, expect.closeTo(46.09)]);

  screen.rerender(map({ centre: { lat: 47, lng: 9 } }));
  expect(native('Camera').bounds[1]).toBeCloseTo(46.9);
});

test('the view is reported once the map has loaded, and after each move', async () => {
  const onMoved = jest.fn();
  render(map({ onMoved }), { createNodeMock: () => ({ getViewState: async () => VIEW }) });
  await act(() => native('Map').onDidFinishLoadingMap());
  native('Map').onRegionDidChange({ nativeEvent: { ...VIEW, zoom: 12 } });
  expect(onMoved.mock.calls).toEqual([
    [VIEW.bounds, 11],
    [VIEW.bounds, 12],
  ]);
});

test('a tap and a dropped pin give their points, also past the date line', () => {
  const moved = jest.fn();
  render(
    map({ onPress: moved, markers: [{ id: 'pin', point: LUGANO, content: <View />, onDragEnd: moved }] }),
  );
  expect(native('ViewAnnotation')).toMatchObject({ draggable: true, lngLat: [9, 46] });
  native('Map').onPress({ nativeEvent: { lngLat: [181, -17] } });
  native('ViewAnnotation').onDragEnd({ nativeEvent: { lngLat: [9.5, 46.5] } });
  expect(moved.mock.calls).toEqual([[{ lat: -17, lng: -179 }], [{ lat: 46.5, lng: 9.5 }]]);
});

test('a tap on a marker counts once: through its button on iOS, and through the map on Android', async () => {
  const onPress = jest.fn();
  const content = <Pressable role="button" onPress={() => onPress('button')} />;
  render(map({ markers: [{ id: 'gifts', point: LUGANO, content, onPress: () => onPress('map') }] }));
  if (native('Marker').onPress) {
    const stopPropagation = jest.fn();
    native('Marker').onPress({ stopPropagation });
    expect(stopPropagation).toHaveBeenCalled();
    expect(native('Marker').children.props.pointerEvents).toBe('none');
  } else await userEvent.press(screen.getByRole('button'));
  expect(onPress.mock.calls).toEqual([[Platform.OS === 'android' ? 'map' : 'button']]);
});

test('failing tiles are reported, and without them the ground is plain', () => {
  const onTilesFailed = jest.fn();
  render(map({ styleUrl: 'http://127.0.0.1/style.json', onTilesFailed }));
  expect(native('Map').mapStyle).toBe('http://127.0.0.1/style.json');
  native('Map').onDidFailLoadingMap();
  expect(onTilesFailed).toHaveBeenCalled();

  screen.rerender(map({ styleUrl: undefined }));
  expect(native('Map').mapStyle.layers).toMatchObject([{ paint: { 'background-color': 'beige' } }]);
});
