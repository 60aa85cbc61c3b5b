import { createTemporaryBackend, type TemporaryBackend } from '../server/create-temporary-backend';

export const createSampleBackend: (options: {
  isDataReused: boolean;
}) => Promise<TemporaryBackend> = () => createTemporaryBackend();
