import { fireEvent, screen } from '@testing-library/react-native';

import { fakeServer } from '@/testing/fake-server';
import { renderApp, settle } from '@/testing/render-app';

import { DAILY_LIMIT, roomAt } from './demo-account';
import { AUTO_CLOSE_AT, DEMO_SECONDS, equityAt, REFUSAL, SCENES, UNGUARDED } from './demo-script';

describe('the script', () => {
  it('has the oversized order refused, with the largest size', () => {
    expect(REFUSAL).toMatchObject({ result: 'refused', reason: 'risk', maxAllowedVolume: '5' });
  });

  it('closes at the line and ahead of the limit, which the account would otherwise pass', () => {
    expect(DAILY_LIMIT).toMatchObject({ floor: '95000', line: '95500' });
    expect(equityAt(AUTO_CLOSE_AT - 1)).toBe('95875');
    expect(equityAt(DEMO_SECONDS)).toBe('95450');
    expect(roomAt(equityAt(DEMO_SECONDS))).toBe('450');
    expect(Number(UNGUARDED[DEMO_SECONDS])).toBeLessThan(95_000);
  });

  it('has a price for each second, and its scenes in order', () => {
    const starts = SCENES.map(({ from }) => from);
    expect(UNGUARDED).toHaveLength(DEMO_SECONDS + 1);
    expect(starts).toEqual([...starts].sort((first, second) => first - second));
  });
});

describe('the screen', () => {
  it('plays to Sign up with no server', async () => {
    fakeServer.isReachable = false;
    const app = await renderApp('/demo', { signedIn: false });
    await settle(12_000);
    expect(screen.getByText(/The largest size allowed is 5 lots/)).toBeOnTheScreen();
    await settle(32_000);
    expect(screen.getByText(/closed \$450 short of the limit/)).toBeOnTheScreen();
    await settle(17_000);
    fireEvent.press(screen.getByRole('button', { name: 'Sign up' }));
    expect(app.getPathname()).toBe('/sign-up');
  });

  it('can be paused and skipped', async () => {
    await renderApp('/demo', { signedIn: false });
    fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
    await settle(20_000);
    expect(screen.getByText('The guard is armed')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
    expect(screen.getByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
  });
});
