/** The colours are the app's light and dark tokens. */
export const PAGE_STYLES = `
  :root {
    color-scheme: light dark;
    --background: #F5F8F8; --surface: #FFFFFF; --border: #DDE5E4;
    --text: #10201E; --text-muted: #536563;
    --primary: #00756B; --primary-surface: #E0F5F2;
    --primary-gradient: linear-gradient(90deg, #00847A, #005F58); --on-primary: #FFFFFF;
    --success: #16743A; --success-surface: #E6F6EB;
    --danger: #BE2323; --danger-surface: #FDECEC;
    --warning: #8A5600; --warning-surface: #FFF3DC;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0B1413; --surface: #152120; --border: #293938;
      --text: #EDF5F4; --text-muted: #9DB1AE;
      --primary: #4FD9CB; --primary-surface: #10332F;
      --primary-gradient: linear-gradient(90deg, #4FD9CB, #22B8A9); --on-primary: #04211E;
      --success: #62D68A; --success-surface: #12301D;
      --danger: #FF8F8F; --danger-surface: #3A1A1A;
      --warning: #FFC35C; --warning-surface: #35280F;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: flex; flex-direction: column; align-items: center; justify-content: center;
    gap: 20px; min-height: 100dvh; padding: 16px;
    background: var(--background); color: var(--text);
    font: 1rem/1.5 Inter, system-ui, sans-serif;
  }
  header { display: flex; align-items: center; gap: 12px; font-size: 1.25rem; font-weight: 700; }
  main, form { display: grid; gap: 12px; }
  main {
    width: 100%; max-width: 26rem; padding: 24px 20px; text-align: center;
    background: var(--surface); border: 1px solid var(--border); border-radius: 16px;
  }
  h1 { font-size: 1.375rem; line-height: 1.25; text-wrap: balance; }
  p { color: var(--text-muted); }
  .note { font-size: 0.875rem; text-wrap: balance; }
  .status { justify-self: center; width: 72px; height: 72px; padding: 18px; border-radius: 50%; }
  .status svg {
    fill: none; stroke: currentColor; stroke-width: 2.25;
    stroke-linecap: round; stroke-linejoin: round;
  }
  .success { color: var(--success); background: var(--success-surface); }
  .danger { color: var(--danger); background: var(--danger-surface); }
  .warning { color: var(--warning); background: var(--warning-surface); }
  .neutral { color: var(--primary); background: var(--primary-surface); }
  .button {
    display: grid; place-items: center; min-height: 52px; padding: 8px 12px;
    border: 1px solid var(--primary); border-radius: 12px; background: none;
    color: var(--primary); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
  }
  .button:active { opacity: 0.75; }
  .button:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
  .primary {
    margin-top: 8px; border: 0; background: var(--primary-gradient); color: var(--on-primary);
  }
`;
