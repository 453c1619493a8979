import { expectAccessible } from './support/accessibility';
import { MOTHER, SELF, expect, person, test } from './support/fixtures';
import { tap, type } from './support/gestures';

const saved = async (user, name) => (await user.get('/people')).json().find((each) => each.name === name);

test('a bad birth date gets its message, and the form keeps what was typed', async ({ page, openApp }) => {
  const user = await openApp({ people: [] });
  await type(page, 'Name', 'Aynur');
  await page.getByRole('radio', { name: 'Female' }).click();
  await type(page, 'Birth date', '1899-12-31');
  await type(page, 'Birth time', '１２：００');
  await tap(page, 'Save and continue');
  await expect(page.getByText('Charts start from 1 January 1900.')).toBeVisible();
  await type(page, 'Birth date', '2099/1/1');
  await expect(page.getByText('A birth date cannot be in the future.')).toBeVisible();

  await type(page, 'Birth date', '15 June 1990');
  await tap(page, /^Birth place/);
  await type(page, 'Town', 'wulumuqi');
  await tap(page, 'Ürümqi Xinjiang, China');
  await page.getByRole('checkbox', { name: 'recorded in standard time' }).click();
  await expectAccessible(page);
  await tap(page, 'Save and continue');

  await expect
    .poll(() => saved(user, 'Aynur'))
    .toMatchObject({
      isSelf: true,
      birthDate: '1990-06-15',
      birthTime: '12:00',
      tzName: 'Asia/Shanghai',
      clockRule: 'standard',
    });
});

test('a grandmother is added in Chinese, with a lunar date and typed coordinates', async ({
  page,
  openApp,
}) => {
  const user = await openApp({ language: 'zh' });
  await tap(page, /^亲友档案/);
  await tap(page, '添加亲友');
  await page.getByRole('textbox', { name: '姓名', exact: true }).fill('吴桂芝');
  await page.getByTestId('relationship-dropdown').click();
  await page.getByText('祖辈、姻亲或其他').click();
  await page.getByRole('checkbox', { name: '外婆' }).click();
  await page.getByRole('radio', { name: '农历' }).click();
  await type(page, '出生日期', '一九四一年閏六月初八');
  await page.getByRole('checkbox', { name: '不知道出生时间' }).click();
  await tap(page, /^出生地/);
  await tap(page, '手动输入经纬度');
  for (const [field, text] of Object.entries({
    地名: '老家',
    纬度: '北纬29.5',
    经度: '106°30′E',
    时区: '+7',
  }))
    await type(page, field, text);
  await tap(page, '使用这个地点');
  await tap(page, '保存');

  await expect(page.getByRole('heading', { name: '祖辈' })).toBeVisible();
  await expect(page.getByRole('button', { name: /吴桂芝 外婆 · \d+岁 · 属蛇/ })).toBeVisible();
  await expect
    .poll(() => saved(user, '吴桂芝'))
    .toMatchObject({
      gender: 'female',
      birthDate: '1941-07-31',
      birthTime: null,
      longitude: 106.5,
      tzName: 'UTC+07:00',
    });
});

test('the archive searches by kin word, warns of a duplicate and guards typed text', async ({
  page,
  openApp,
}) => {
  await openApp({ people: [SELF, MOTHER, person({ id: 'Yuki' })] });
  await tap(page, /^Family archive/);
  await type(page, 'Search by name', 'mum');
  await expect(page.getByRole('button', { name: /^(Lan|Yuki|Mei)/ })).toHaveText([/Lan/]);
  await expectAccessible(page);

  await tap(page, 'Add a person');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(' LAN ');
  await expect(page.getByText('This may be Lan')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Family archive' })).toBeVisible();
});

test('the device location is offered, and search remains when it is refused', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ people: [] });
  await context.grantPermissions([]);
  await tap(page, /^Birth place/);
  await tap(page, 'Use my current location');
  await expect(page.getByText('Search for the town instead.')).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 53.4809, longitude: -2.2374 });
  await tap(page, 'Use my current location');
  await expect(page.getByRole('button', { name: 'Birth place: Manchester, England, UK' })).toBeVisible();
});
