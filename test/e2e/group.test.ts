import { Client } from 'pg';
import { generateGroupCode } from '../../src/services/group/groupCode';
import { buildInviteLink } from '../../src/services/group/inviteLink';
import { openPreview } from './support/openPreview';

const HOUR_MS = 3_600_000;

async function joinByInviteLink(code, displayName, clockOffsetMs = 0) {
  const preview = await openPreview({
    url: `${process.env.PREVIEW_URL}?link=${encodeURIComponent(buildInviteLink(code))}`,
    device: { clockOffsetMs },
  });
  await preview.page.getByLabel('Display name').fill(displayName);
  await preview.pressButton('Join');
  await preview.waitForText('Nobody else is here yet');
  return preview;
}

test.each([2, -2])(
  'acceptance check 9: a phone whose clock is %i hours off sees a point until it is removed',
  async hourOffset => {
    const code = generateGroupCode();
    const sender = await joinByInviteLink(code, 'Ana');
    const receiver = await joinByInviteLink(code.toLowerCase(), 'Bojan', hourOffset * HOUR_MS);
    await sender.pressButton('Share my point');
    await sender.page.getByLabel('Note').fill("I'm at <b>hide 3</b>");
    await sender.pressButton('Share');

    const memberRow = receiver.getButton(/hide 3/);
    expect(await memberRow.innerText()).toMatch(/Ana\s+60 min left\s+I'm at <b>hide 3<\/b>/);
    await receiver.getButton('Ana, 60 min left').waitFor();

    await sender.pressButton('Remove my point');
    await memberRow.waitFor({ state: 'detached', timeout: 10_000 });
    await receiver.getButton('Ana, 60 min left').waitFor({ state: 'detached' });
  },
);

test('acceptance check 10: a point created 61 minutes ago is not shown', async () => {
  const code = generateGroupCode();
  const { page, waitForText } = await joinByInviteLink(code, 'Ana');
  await page.evaluate('window.previewControls.addSampleMembers()');
  await waitForText('5 shared points');

  const client = new Client(process.env.PREVIEW_DATABASE_URL);
  await client.connect();
  await client
    .query(
      `UPDATE group_points SET created_at = created_at - $2::interval, expires_at = expires_at - $2
      WHERE code = $1 AND display_name = 'Mojca'`,
      [code, '61 minutes'],
    )
    .finally(() => client.end());
  await waitForText('4 shared points');
  expect(await page.getByText('Mojca').count()).toBe(0);
});
