/** iOS widgets run in their own extension and need no task in the app. See register-widgets.android.ts. */
export function registerWidgets(): void {}
