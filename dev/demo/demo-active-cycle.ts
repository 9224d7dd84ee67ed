import { MAKEUP_LESSON, WEEKLY_LESSON, type DemoCycle } from './demo-entry';
import { APPROACH_DOWN_THE_LINE, SERVE_AND_POACH } from './demo-sketches';

export const NET_CYCLE: DemoCycle = {
  title: 'Doubles at the net',
  totalSessions: 10,
  lessons: [
    {
      ...WEEKLY_LESSON,
      weeksAgo: 6,
      coaching:
        'Volley basics. Racket head above the wrist, elbows in front, and a step in place of a swing.',
      feeling: 'The backhand volley is better than the forehand.',
      rememberNext: 'Catch the volley. No backswing.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 5,
      coaching: 'Approach down the line, follow the ball in and split before they hit.',
      feeling: 'I keep running through the first volley.',
      rememberNext: 'Approach down the line and follow the ball.',
      sketch: APPROACH_DOWN_THE_LINE,
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 4,
      coaching: '',
      feeling: 'Home with a cold.',
      rememberNext: '',
      missed: true,
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 3,
      coaching:
        'Overheads. Turn sideways first, point at the ball and move back with crossover steps.',
      feeling: 'No more backpedalling. Much steadier.',
      rememberNext: 'Lob goes up: turn first, then move.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 2,
      coaching: '',
      feeling: 'Away for the week.',
      rememberNext: '',
      missed: true,
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 1,
      coaching:
        'Low volleys and half volleys from the service line. Play them deep through the middle and close in.',
      feeling: 'Thighs on fire, but hardly any went into the net.',
      rememberNext: 'Below the net, play deep. Above the net, play to win.',
    },
    {
      ...MAKEUP_LESSON,
      weeksAgo: 0,
      coaching: 'Reflex volleys, then two up against two back.',
      feeling: 'Calmer once I loosened my grip.',
      rememberNext: 'Soft hands: grip at four out of ten.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 0,
      coaching:
        'Poaching. Wait until the returner starts the forward swing, then cut diagonally toward the net strap.',
      feeling: 'Got passed twice and won the other eight. Worth it.',
      rememberNext: 'Poach on their swing, and go forward, not sideways.',
      sketch: SERVE_AND_POACH,
      isPinned: true,
    },
  ],
};
