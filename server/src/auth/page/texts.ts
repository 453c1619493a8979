import type { Bilingual } from '@astrology/contract/primitives';
import { ATTEMPT_WINDOW_MINUTES } from '../attempts';
import { PASSWORD_LENGTH } from '../form';

const { min, max } = PASSWORD_LENGTH;

const en = {
  tag: 'en',
  brand: 'Chinese Astrology Ai',
  forgot: 'Forgot your password?',
  modes: {
    signIn: {
      title: 'Welcome',
      lead: 'Sign in, or create an account if you are new here.',
      submit: 'Sign in',
    },
    create: {
      title: 'Create your account',
      lead: 'Your email is only your sign-in name. We send no mail.',
      submit: 'Create account',
    },
    recover: {
      title: 'Reset your password',
      lead: 'Use the recovery code that you saved. Your other devices will be signed out.',
      submit: 'Reset password',
    },
  },
  fields: {
    email: { label: 'Email' },
    password: { label: 'Password' },
    firstPassword: { label: 'Password', hint: `At least ${min} characters` },
    newPassword: { label: 'New password', hint: `At least ${min} characters` },
    recoveryCode: { label: 'Recovery code' },
  },
  problems: {
    badEmail: 'Enter an email address, such as mei@example.com.',
    emailTaken: 'This email is already registered. Sign in with it, even if you deleted its account.',
    noPassword: 'Enter your password.',
    badPassword: `Choose a password of ${min} to ${max} characters.`,
    wrongPassword: 'The email or password is wrong. If you are new here, create an account first.',
    lockedOut: `Too many tries. Wait ${ATTEMPT_WINDOW_MINUTES} minutes, or reset your password.`,
    tooFast: 'Too many tries from this network. Wait a minute.',
    wrongCode: 'That recovery code does not belong to this email.',
  },
  saveCode: {
    title: 'Save your recovery code',
    lead: 'It is the only way back in if you forget your password, and it is shown only now. Write it down or keep it in a password manager.',
    submit: 'I have saved it',
  },
  badLink: {
    title: 'This sign-in link is not valid',
    lead: 'Close this page and start again from the app. If you run this server, check that PUBLIC_URL or EXTRA_REDIRECT_URIS names the address of the app.',
  },
};

const zh: typeof en = {
  tag: 'zh-Hans',
  brand: '命理智询',
  forgot: '忘记密码？',
  modes: {
    signIn: { title: '欢迎', lead: '请登录；初次使用请先注册。', submit: '登录' },
    create: { title: '注册账号', lead: '邮箱仅用作登录名，我们不会发送邮件。', submit: '注册' },
    recover: {
      title: '重设密码',
      lead: '请输入之前保存的恢复码。重设后，其他设备将退出登录。',
      submit: '重设密码',
    },
  },
  fields: {
    email: { label: '邮箱' },
    password: { label: '密码' },
    firstPassword: { label: '密码', hint: `至少 ${min} 个字符` },
    newPassword: { label: '新密码', hint: `至少 ${min} 个字符` },
    recoveryCode: { label: '恢复码' },
  },
  problems: {
    badEmail: '请输入邮箱地址，例如 mei@example.com。',
    emailTaken: '该邮箱已注册，请直接登录；注销过的账号也可重新登录。',
    noPassword: '请输入密码。',
    badPassword: `密码长度应为 ${min} 至 ${max} 个字符。`,
    wrongPassword: '邮箱或密码不正确。初次使用请先注册。',
    lockedOut: `尝试次数过多，请 ${ATTEMPT_WINDOW_MINUTES} 分钟后再试，或重设密码。`,
    tooFast: '当前网络尝试过于频繁，请一分钟后再试。',
    wrongCode: '恢复码与该邮箱不符。',
  },
  saveCode: {
    title: '请保存恢复码',
    lead: '忘记密码时只能凭它找回账号，且仅显示这一次。请抄写下来，或存入密码管理器。',
    submit: '我已保存',
  },
  badLink: {
    title: '登录链接无效',
    lead: '请关闭本页，回到应用重新登录。如果你是服务器管理员，请确认 PUBLIC_URL 或 EXTRA_REDIRECT_URIS 包含应用的地址。',
  },
};

export const TEXTS: Bilingual<typeof en> = { en, zh };
