export function useRecordRows(): void {}
