import { expect, test } from 'vitest';
import { buildNote, buildWorkEntry } from '../../../test/support/saved-items';
import { mergeItems } from './merge-items';

const base = { ...buildNote({ title: 'Title', body: 'Body' }), photoIds: ['old'] };
const createId = () => 'copy-id';

test('combines edits of different fields', () => {
  const result = mergeItems(
    base,
    { ...base, title: 'Local' },
    { ...base, body: 'Remote' },
    createId,
  );

  expect(result).toMatchObject({ item: { title: 'Local', body: 'Remote' }, conflictCopy: null });
});

test('makes no copy when both sides typed the same text', () => {
  const local = { ...base, body: 'Same', updatedAt: '2027-01-10T00:00:00.000Z' };

  expect(mergeItems(base, local, { ...base, body: 'Same' }, createId)).toEqual({
    item: local,
    conflictCopy: null,
  });
});

test('moves the local text and its new photos to a copy when both sides changed one field', () => {
  const local = { ...base, body: 'Local', photoIds: ['old', 'new'] };

  expect(mergeItems(base, local, { ...base, body: 'Remote' }, createId)).toMatchObject({
    item: { id: base.id, body: 'Remote', photoIds: ['old'] },
    conflictCopy: { id: 'copy-id', body: 'Local', photoIds: ['new'], isConflictCopy: true },
  });
});

test('applies the added and removed photos of both sides', () => {
  const result = mergeItems(
    base,
    { ...base, photoIds: ['local'] },
    { ...base, photoIds: ['old', 'remote'] },
    createId,
  );

  expect(result.item.photoIds).toEqual(['remote', 'local']);
});

test('keeps both receipts when each side added one', () => {
  const entry = buildWorkEntry();

  const result = mergeItems(
    entry,
    { ...entry, photoIds: ['local'] },
    { ...entry, photoIds: ['remote'] },
    createId,
  );

  expect(result).toMatchObject({
    item: { photoIds: ['remote'] },
    conflictCopy: { photoIds: ['local'] },
  });
});

test('keeps an edit that the other side deleted', () => {
  const edited = { ...base, body: 'Edited' };

  expect(mergeItems(base, edited, null, createId).item).toEqual(edited);
  expect(mergeItems(base, null, edited, createId).item).toEqual(edited);
});

test('deletes an item that the other side did not change', () => {
  expect(mergeItems(base, null, base, createId).item).toBeNull();
});
