export function useLibrarySync(): void {}
