import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { buildOperation, buildUpdateChange } from '../../operations';
import { LOCAL_ACCESS } from '../../permissions';

let builder, attachment;
beforeEach(() => {
  builder = createWeddingBuilder();
  attachment = builder.createRecord('attachment');
});

function updateAs(userId, values) {
  const change = buildUpdateChange(builder.getCurrentVersion(attachment), values);
  builder.submitOperation(buildOperation(change), { ...LOCAL_ACCESS, userId });
  return builder.getCurrentVersion(attachment);
}

test("the first remote_key may be the author's own key for the attachment", () => {
  const remote_key = `papa_${attachment.id}`;

  expect(updateAs('papa', { remote_key })).toMatchObject({ remote_key });
});

test.each([
  ["another member's key", () => `asha_${attachment.id}`],
  ["another attachment's key", () => `papa_${builder.createId()}`],
])('the first remote_key cannot be %s', (_, buildKey) => {
  expect(() => updateAs('papa', { remote_key: buildKey() })).toThrow('action_not_allowed');
});

test("a new attachment cannot have another attachment's remote_key", () => {
  const values = { remote_key: `local_${attachment.id}` };

  expect(() => builder.createRecord('attachment', values)).toThrow('action_not_allowed');
});

describe('a stored remote_key', () => {
  let remote_key;
  beforeEach(() => {
    remote_key = `papa_${attachment.id}`;
    updateAs('papa', { remote_key });
  });

  test('cannot be cleared', () => {
    expect(() => updateAs('papa', { remote_key: null })).toThrow('action_not_allowed');
  });

  test('cannot be replaced', () => {
    const values = { remote_key: `asha_${attachment.id}` };

    expect(() => updateAs('asha', values)).toThrow('action_not_allowed');
  });

  test('stays when another member trashes and restores the attachment', () => {
    builder.trashRecord(attachment);

    expect(builder.restoreRecord(attachment)).toMatchObject({ remote_key, deleted_at: null });
  });
});
