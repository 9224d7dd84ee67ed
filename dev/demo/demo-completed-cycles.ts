import { MAKEUP_LESSON, WEEKLY_LESSON, type DemoCycle } from './demo-entry';
import { CROSSCOURT_TARGETS, SERVE_TOSS } from './demo-sketches';

export const BASELINE_CYCLE: DemoCycle = {
  title: 'Baseline basics',
  totalSessions: 6,
  lessons: [
    {
      ...WEEKLY_LESSON,
      weeksAgo: 23,
      coaching:
        'Forehand from the ready position. Turn the shoulders as the ball leaves their strings, with the left hand still on the throat.',
      feeling: 'I had no idea how late I was preparing.',
      rememberNext: 'Turn before the bounce.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 22,
      coaching:
        'Contact point. Caught the feed with my left hand to learn the spacing, then hit from the same distance.',
      feeling: 'Cramped for half an hour, then a few felt effortless.',
      rememberNext: 'Give the ball room. Meet it in front of the hip.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 21,
      coaching:
        'Two-handed backhand. Twenty left-handed forehands first, because the top hand does the work.',
      feeling: 'Clumsy, but the ball went deeper straight away.',
      rememberNext: 'Left hand drives, right hand rides.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 20,
      coaching:
        'Crosscourt rallies to a deep target. The net is lower there and the court is longer.',
      feeling: 'Best rally was 19. Legs gave up before the arm did.',
      rememberNext: 'Crosscourt until they give me a short one.',
      sketch: CROSSCOURT_TARGETS,
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 19,
      coaching:
        'Split step and recovery. Land as they hit, cross over on the first step back, then shuffle.',
      feeling: 'Exhausting. I reached balls that I usually watch.',
      rememberNext: 'Hit, recover, split. No admiring.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 18,
      coaching: 'Points from a feed, with anything short of the service line called out.',
      feeling: 'Went back to pushing as soon as we kept score.',
      rememberNext: 'When nervous, add height and keep the swing speed.',
    },
  ],
};

export const SERVE_CYCLE: DemoCycle = {
  title: 'Serve and return',
  totalSessions: 8,
  lessons: [
    {
      ...WEEKLY_LESSON,
      weeksAgo: 15,
      coaching:
        'Changed to a continental grip. Served from the service line, leading with the edge.',
      feeling: 'Everything went left. Apparently that is a good sign.',
      rememberNext: 'Keep the grip, even when it feels wrong.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 14,
      coaching:
        'Toss only. Straight arm, release at eye level, and let it land a racket length inside the baseline.',
      feeling: 'Mine drifts behind my head when I hurry.',
      rememberNext: 'Toss into the court, never over my head. Catch the bad ones.',
      sketch: SERVE_TOSS,
      isPinned: true,
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 13,
      coaching: 'Rhythm: slow to the trophy position, fast from there.',
      feeling: 'Less effort and more pace, for once.',
      rememberNext: 'Slow, slow, quick.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 12,
      coaching: '',
      feeling: 'Stuck at work and cancelled too late.',
      rememberNext: '',
      missed: true,
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 11,
      coaching:
        'Slice second serve. Brush the outside of the ball and swing as fast as on the first.',
      feeling: 'Seven of ten in by the end.',
      rememberNext: 'Second serve: same swing, more spin.',
    },
    {
      ...MAKEUP_LESSON,
      weeksAgo: 10,
      coaching: 'Serving to cones: wide, body and T on both sides.',
      feeling: 'The T is easy on the deuce side and a mystery on the ad side.',
      rememberNext: 'Pick the target before bouncing the ball.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 10,
      coaching: 'Blocking a fast first serve. Shoulder turn only, weight moving forward.',
      feeling: 'Surprised how deep it goes with no swing.',
      rememberNext: 'Big serve, small swing.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 9,
      coaching: 'Attacking a second serve from a step inside the baseline.',
      feeling: 'Overhit the first dozen.',
      rememberNext: 'Step in, then aim big. Early is enough.',
    },
    {
      ...WEEKLY_LESSON,
      weeksAgo: 8,
      coaching: 'Serve plus one. Recover behind the baseline and look for a forehand.',
      feeling: 'Held serve twice against the coach.',
      rememberNext: 'The serve is not over until I am ready for the next ball.',
    },
  ],
};
