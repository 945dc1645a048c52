import { countText } from '@risk-guardian/core/values';
import type { WeeklyReport } from '@risk-guardian/core/wire';
import { type Html, html, page } from './html';
import type { SharedDiscipline } from './ports';
import { WHAT_IS_SHARED, weekName } from './wording';

const WEEKS_SHOWN = 8;

/** `path` is the page's own. */
export interface Visit {
  traderEmail: string;
  path: string;
}

export function invitationPage({ traderEmail, path }: Visit): string {
  return page(
    'You are invited',
    html`<section>
        <p><strong>${traderEmail}</strong> asks you to be their accountability partner.</p>
        <p>${WHAT_IS_SHARED}</p>
      </section>
      <form method="post" action="${path}/accept"><button>Accept</button></form>
      <a href="${path}/decline">Decline</a>`,
  );
}

function weekRow({ weekStart, isOngoing, grade, score, summary }: WeeklyReport): Html {
  return html`<li>
    <span class="figure ${grade}" role="img" aria-label="Grade ${grade}">${grade}</span>
    <span>
      <strong>${isOngoing ? 'This week so far' : weekName(weekStart)}</strong>
      <span class="muted">${score} of 100. ${summary}</span>
    </span>
  </li>`;
}

function accountCard({ streak, bestStreak, reports }: SharedDiscipline, name: string): Html {
  const weeks = reports.slice(0, WEEKS_SHOWN).map(weekRow);
  return html`<section>
    <h2>${name}</h2>
    <div class="figure">${countText(streak, 'clean day')}</div>
    <span class="muted">The best streak is ${countText(bestStreak, 'day')}.</span>
    ${
      weeks.length > 0
        ? html`<ul>
            ${weeks}
          </ul>`
        : html`<p>No week has been graded yet.</p>`
    }
  </section>`;
}

export function summaryPage({ traderEmail, path }: Visit, accounts: readonly SharedDiscipline[]): string {
  const cards = accounts.map((account, index) =>
    accountCard(account, accounts.length > 1 ? `Account ${index + 1} streak` : 'Streak'),
  );
  return page(
    'Discipline summary',
    html`<p>
        You are the accountability partner of <strong>${traderEmail}</strong>. A check-in comes each Monday.
      </p>
      ${cards.length > 0 ? cards : html`<section><p>No trading account is connected yet.</p></section>`}
      <p class="muted">
        A clean day is a trading day that the guard watched and on which it recorded none of their own rules
        as broken. Most rules are checked only while they have the guard armed. A week starts at 100 and loses
        10 for each blocked order, 25 for each breach and 5 for each cool-off.
      </p>
      <a href="${path}/decline">Stop these e-mails</a>`,
  );
}

export function declinePage({ traderEmail, path }: Visit): string {
  return page(
    'Decline e-mails?',
    html`<section>
        <p>
          You will get no check-ins about <strong>${traderEmail}</strong>, and they will see that you
          declined.
        </p>
      </section>
      <form method="post" action="${path}/decline"><button>Yes, decline</button></form>
      <a href="${path}">Go back</a>`,
  );
}

export function declinedPage({ traderEmail }: Visit): string {
  return page(
    'You have declined',
    html`<section>
      <p>You will get no more check-ins about <strong>${traderEmail}</strong>.</p>
    </section>`,
  );
}

export function deadLinkPage(): string {
  return page(
    'This link does not work',
    html`<section>
      <p>It was cut short, or the trader has ended the partnership. If so, no more e-mails will come.</p>
    </section>`,
  );
}
