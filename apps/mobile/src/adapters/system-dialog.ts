let openDialogCount = 0;

/**
 * Runs a call that shows system UI: a picker, the share sheet or a permission prompt. Android
 * reports the app as backgrounded meanwhile, which the app lock must not take for leaving.
 */
export async function runSystemDialog<Result>(showDialog: () => Promise<Result>): Promise<Result> {
  openDialogCount += 1;
  try {
    return await showDialog();
  } finally {
    openDialogCount -= 1;
  }
}

export function isSystemDialogOpen(): boolean {
  return openDialogCount > 0;
}
