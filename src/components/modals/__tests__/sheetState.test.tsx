import { renderHook } from '@testing-library/react-native';
import { closeAllSheets, useOpenSheetRegistration } from '../sheetState';

describe('closeAllSheets', () => {
  it('resolves when no sheet is open', async () => {
    await expect(closeAllSheets()).resolves.toBeUndefined();
  });

  it('calls onClose of an open sheet', () => {
    const onClose = jest.fn();
    renderHook(() => useOpenSheetRegistration(onClose));

    void closeAllSheets();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('resolves only after the last sheet has unmounted', async () => {
    const firstSheet = renderHook(() => useOpenSheetRegistration(jest.fn()));
    const lastSheet = renderHook(() => useOpenSheetRegistration(jest.fn()));
    const events: string[] = [];

    const closure = closeAllSheets().then(() => events.push('resolved'));
    firstSheet.unmount();
    await Promise.resolve();
    events.push('last sheet unmounts');
    lastSheet.unmount();
    await closure;

    expect(events).toEqual(['last sheet unmounts', 'resolved']);
  });
});
