export interface BackgroundSync {
  /**
   * Runs `task` periodically, also while the app is closed. The operating system chooses when.
   * Call it once while the bundle loads, because Android runs the task without mounting the app.
   */
  registerTask: (task: () => Promise<void>) => void;
}
