/** The app's look, as LOOK.md gives it. */
export const STYLE = `
.light { color-scheme: light; --ground: #F5F5F5; --card: #FFF; --fill: #ECECEF; --outline: #8A8A93;
  --text: #141416; --muted: #5F5F68; --primary: #6F2DA8; --on-primary: #FFF; --danger: #B3261E }
.dark { color-scheme: dark; --ground: #0B0B0B; --card: #1F1F1F; --fill: #2C2C2F; --outline: #7C7C85;
  --text: #F4F4F6; --muted: #B0B0B6; --primary: #CDA4F2; --on-primary: #2A0A47; --danger: #FF9A91 }
* { box-sizing: border-box; margin: 0 }
body { background: var(--ground); color: var(--text); font: 1rem/1.5 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif }
main { display: grid; gap: 8px; max-width: 440px; margin: auto; padding: 32px 20px }
h1 { font-size: 1.75rem; line-height: 1.3 }
p, small { color: var(--muted) }
a, button, label, .brand { font-weight: 600 }
a, .brand { color: var(--primary) }
a, button { display: grid; place-items: center; min-height: 46px; padding: 8px; text-align: center; text-decoration: none }
a:active, button:active { opacity: .6 }
nav { display: flex; gap: 2px; margin: 12px 0; border-radius: 8px; overflow: hidden; font-size: .875rem }
nav a { flex: 1; background: var(--fill); color: var(--text); outline-offset: -3px }
nav [aria-current], .main { background: var(--primary); color: var(--on-primary) }
form { display: grid; gap: 4px }
label, small { font-size: .875rem }
small { margin-bottom: 12px }
input, code { width: 100%; border: 1px solid var(--outline); border-radius: 8px; background: var(--card); color: inherit }
input { min-height: 46px; padding: 0 12px; font: inherit }
input:focus { outline: 2px solid var(--primary); outline-offset: -1px }
input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger) }
[role=alert] { color: var(--danger) }
.main { border: 0; border-radius: 8px; font-family: inherit; font-size: 1rem; cursor: pointer }
code { margin: 16px 0; padding: 20px 8px; font-size: 1.125rem; text-align: center; -webkit-user-select: all; user-select: all }
`;
