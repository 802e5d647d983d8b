import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useStartup } from './useStartup';

it('repeats a failed start when the app comes to the foreground', async () => {
  const context = {};
  const error = new Error('unable to open database file');
  const loadContext = jest.fn().mockRejectedValueOnce(error).mockResolvedValue(context);
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { result: startup } = renderHook(() => useStartup(loadContext));
  await act(async () => {});
  expect(startup.current.result).toEqual({ error });

  await act(async () => addEventListener.mock.lastCall?.[1]('active'));

  expect(startup.current.result).toEqual({ context });
});
