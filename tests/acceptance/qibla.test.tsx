import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp, setInForeground } from '@/tests/support/render-app';

const GPS = { locationMode: 'gps' };
const LONDON = { locationMode: 'city', cityId: 'london' };
const FACING_TEXT = 'Facing the Qibla';

function renderQibla(options) {
  return renderApp({ path: '/qibla', settings: LONDON, location: 'denied', ...options });
}

/** Sends two seconds of samples of each heading in turn. */
function emitHeadings({ compass }, headings) {
  for (const magneticHeadingDegrees of headings) {
    act(() => {
      for (let index = 0; index < 40; index++)
        compass.emitReading({ magneticHeadingDegrees, isAccurate: true });
    });
  }
}

test('acceptance check 6: at coordinates in London the Qibla bearing shows 119°', async () => {
  await renderQibla({ settings: GPS, location: '51.5074,-0.1278' });

  expect(screen.getByLabelText('Qibla direction: 119° from true north')).toHaveTextContent('119°');
  expect(screen.getByText('4,794 km to the Kaaba')).toBeOnTheScreen();
});

test('in Cape Town, with location refused, magnetic heading 50 faces the Qibla', async () => {
  await renderQibla({ settings: { locationMode: 'city', cityId: 'cape-town' }, heading: '50' });

  expect(screen.getByText('23°')).toBeOnTheScreen();
  expect(screen.getByText(FACING_TEXT)).toBeOnTheScreen();
});

test('a heading that oscillates around the Qibla gives one haptic event', async () => {
  const { services } = await renderQibla({ heading: '40' });

  emitHeadings(services, [118, 123, 113, 118]);

  expect(services.haptics.events).toEqual(['success']);
});

test('sensor noise causes no render', async () => {
  const { services } = await renderQibla({ heading: '94' });
  const initialProps = screen.getByText('Turn right 24°').props;

  emitHeadings(services, [93, 95, 93, 95]);

  expect(screen.getByText('Turn right 24°').props).toBe(initialProps);
});

test('headings of 358 and 2 in turn never read as the far side of the dial', async () => {
  const { services } = await renderQibla({ heading: '358' });

  for (const magneticHeadingDegrees of [2, 358, 2, 358, 2]) {
    act(() => services.compass.emitReading({ magneticHeadingDegrees, isAccurate: true }));

    expect(screen.getByText(/^Turn right (11[5-9]|12[01])°$/)).toBeOnTheScreen();
  }
});

test('low accuracy shows the calibration hint', async () => {
  await renderQibla({ heading: 'low-accuracy' });

  expect(screen.getByText('The compass needs calibrating')).toBeOnTheScreen();
});

test('without a magnetometer the instruction starts from north', async () => {
  await renderQibla({ heading: 'none' });

  expect(screen.getByText('Face north, then turn 119° right')).toBeOnTheScreen();
});

test('a sensor that sends nothing for 3 seconds counts as absent', async () => {
  const compass = { isAvailable: async () => true, subscribe: () => () => {} };
  await renderQibla({ wrapServices: () => ({ compass }) });

  await advanceTime(3000);

  expect(screen.getByText('Face north, then turn 119° right')).toBeOnTheScreen();
});

test('the sensors run only in the foreground', async () => {
  const { services } = await renderQibla();

  await setInForeground(services, false);
  expect(services.compass.subscriberCount).toBe(0);

  await setInForeground(services, true);
  expect(services.compass.subscriberCount).toBe(1);
});

test('the sensors stop while another screen covers the Qibla', async () => {
  const { services } = await renderQibla();
  expect(services.compass.subscriberCount).toBe(1);

  await pressButton('London. Change location');

  expect(services.compass.subscriberCount).toBe(0);
});

test('with Makkah as the city, the bearing appears only once GPS is used', async () => {
  await renderQibla({ settings: { locationMode: 'city' }, location: '21.4225,39.8462' });
  expect(screen.queryByLabelText(/^Qibla direction/)).toBeNull();

  await pressButton('Use my location');

  expect(screen.getByText('270°')).toBeOnTheScreen();
});

test('a walk of under 5 km in Makkah changes the bearing when the screen regains focus', async () => {
  const { services } = await renderQibla({ settings: GPS, location: '21.4225,39.8462' });
  await pressButton('Makkah. Change location');
  services.location.setParameter('21.4425,39.8262');

  await pressButton('Back');

  expect(screen.getByText('180°')).toBeOnTheScreen();
});

test('within 1 km the screen says to face the Kaaba and runs no compass', async () => {
  const { services } = await renderQibla({ settings: GPS, location: '21.4210,39.8250' });

  expect(screen.getByText('Face the Kaaba itself')).toBeOnTheScreen();
  expect(services.compass.subscriberCount).toBe(0);
});
