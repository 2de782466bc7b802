import { callAs } from '../../../dev/emulators/server';
import { startDevice, stopDevices } from '../support/TestDevice';
import { createFamily } from '../support/workspaces';
test.each([0, 0, 0, 3000])('probe %d', async (delayMs) => {
  const family = await createFamily({ roles: ['editor'] });
  const device = await startDevice();
  const log = [];
  const t0 = Date.now();
  for (const name of ['watchRole', 'watchRecords']) {
    const original = device.services.cloud[name];
    device.services.cloud[name] = (input, o) =>
      original(
        input,
        Object.fromEntries(
          Object.entries(o).map(([k, f]) => [
            k,
            (v) => {
              log.push(
                `${Date.now() - t0} ${name}.${k} ${v?.code ?? (name === 'watchRole' ? v : '')}`,
              );
              f(v);
            },
          ]),
        ),
      );
  }
  await device.openFamily(family, family.editor);
  await new Promise((r) => setTimeout(r, delayMs));
  await callAs(family.admin, 'removeMember', {
    workspace_id: family.workspaceId,
    member_id: family.editor.userId,
  });
  log.push(`${Date.now() - t0} removed`);
  await new Promise((r) => setTimeout(r, 3000));
  process.stdout.write(log.join(' | ') + ' => ' + device.workspace.sync.state + '\n');
  await stopDevices();
});
