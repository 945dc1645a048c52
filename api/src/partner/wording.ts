import { mondayOf, unwatchedText } from '@risk-guardian/core/discipline';
import { countText } from '@risk-guardian/core/values';
import type { SharedDiscipline } from './ports';

export const PRODUCT = 'Trading Risk Guardian';
export const WHAT_IS_SHARED =
  'Once a week you get an e-mail on how well they kept their own trading rules: a grade, clean days and their streak. ' +
  'It shows no money, and you need no account.';

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export const weekName = (weekStart: string): string => `Week of ${DATE_FORMAT.format(Date.parse(weekStart))}`;

interface Letter {
  subject: string;
  text: string;
}

export function invitationMail(traderEmail: string, link: string): Letter {
  return {
    subject: `${traderEmail} asks you to be their accountability partner`,
    text: [
      `${traderEmail} uses ${PRODUCT} and asks you to be their accountability partner.`,
      WHAT_IS_SHARED,
      `Accept or decline:\n${link}`,
      'If you do nothing, no check-in is sent.',
    ].join('\n\n'),
  };
}

export function checkInMail(
  traderEmail: string,
  weekStart: string,
  accounts: readonly SharedDiscipline[],
  link: string,
): Letter {
  const paragraphs = accounts.map(({ reports, streak, unwatchedDays }, index) => {
    const unwatched = unwatchedDays.filter((date) => mondayOf(date) === weekStart).length;
    const whyUngraded =
      unwatched > 0 ? `No grade. ${unwatchedText(unwatched)}` : 'No trading was recorded, so no grade.';
    const report = reports.find((week) => week.weekStart === weekStart);
    return [
      ...(accounts.length > 1 ? [`Account ${index + 1}`] : []),
      report ? `Grade ${report.grade} (${report.score} of 100). ${report.summary}` : whyUngraded,
      `Streak: ${countText(streak, 'clean trading day')}.`,
    ].join('\n');
  });
  return {
    subject: `Weekly discipline check-in for ${traderEmail}`,
    text: [
      `${weekName(weekStart)}, for ${traderEmail}`,
      ...(paragraphs.length > 0 ? paragraphs : ['No trading account is connected.']),
      `See the summary:\n${link}`,
      `Stop these e-mails:\n${link}/decline`,
      PRODUCT,
    ].join('\n\n'),
  };
}
