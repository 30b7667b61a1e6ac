import { routes } from '@cafeteria/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import app from '../../app.json';
import manifest from '../../package.json';
import { aTransaction, aUser, renderApp, savedFiles, server } from '../support';

async function openReceipt(user = aUser()) {
  server.on(routes.getTransaction, {
    transaction: aTransaction(),
    schoolName: 'Hill School',
    className: '4A',
    paidBy: null,
  });
  await renderApp({
    user,
    screen: 'Receipt',
    params: { transactionId: 'entry-1' },
  });
}

test('acceptance check 12: Share opens the system sheet from app storage, with no media permission', async () => {
  const pdf = Uint8Array.from('%PDF', letter => letter.charCodeAt(0));
  server.on(routes.getReceiptPdf, pdf.buffer);
  await openReceipt();
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  const uri = 'file:///app/cache/saved/receipt-R-1.pdf';
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      uri,
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
  expect(savedFiles.get(uri)).toEqual(pdf);
  expect(Object.keys(manifest.dependencies).join()).not.toMatch(
    /media-library|image-picker/,
  );
  expect(app.expo.android.blockedPermissions).toEqual(
    expect.arrayContaining([
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
    ]),
  );
});

test.each([
  ['parent', 'Ask about this', /Undo/],
  ['student', 'Ask about this', /Undo/],
  ['staff', /Undo/, 'Ask about this'],
])('on a receipt, a %s is offered %s', async (role, offered, withheld) => {
  await openReceipt(aUser({ role, isAdmin: role === 'staff' }));
  expect(await screen.findByRole('button', { name: offered })).toBeVisible();
  expect(screen.queryByRole('button', { name: withheld })).toBeNull();
});
