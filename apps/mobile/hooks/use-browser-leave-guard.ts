/** Asks before a browser's own Back or Reload throws away what was typed. A phone app has neither. */
export function useBrowserLeaveGuard(_unsaved: boolean, _onDiscard?: () => void): void {}
