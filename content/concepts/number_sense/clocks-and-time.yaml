body: |
  To find how long something lasts, **stop at the full hours**. From 2:40 to 4:15 is 20 minutes, then an hour, then 15 minutes. That makes $20 + 60 + 15 = 95$ minutes.

  ### Two hands, two speeds

  The long **minute hand** takes 5 minutes from one number to the next and goes around once an hour.

  The short **hour hand** goes around in 12 hours, and it never rests. At 4:20 it is a third of the way from 4 to 5.

  ### Why not just subtract?

  An hour has **60 minutes, not 100**. From 2:40 to 3:00 is 20 minutes, although $300 - 240 = 60$. Stopping at the hour avoids that trap. A minute has 60 seconds, so seconds work the same way.

  Stop at noon and midnight too. You can also go too far and come back: to add 115 minutes, go 2 hours ahead and 5 minutes back.

  ### Wrong clocks

  A **fast** clock shows a later time than the real one. A **slow** clock shows an earlier time. Keep the two times apart and follow the **gap**.

  A clock that gains 2 minutes an hour counts 62 minutes for every real 60. After 5 hours it is 10 minutes ahead. Once it is 12 hours ahead, it looks right again.

  ### When the hands meet

  In 12 hours the minute hand makes 12 laps and the hour hand makes 1. So the minute hand catches up $12 - 1 = 11$ times.
figure:
  type: numberLine
  altText: A time line with jumps of 20 minutes from 2:40 to 3:00, 60 minutes to 4:00, and 15 minutes to 4:15.
  min: 40
  max: 135
  step: 5
  labels: [{at: 40, text: '2:40'}, {at: 60, text: '3:00'}, {at: 120, text: '4:00'}, {at: 135, text: '4:15'}]
  points: [40, 135]
  jumps: [{from: 40, to: 60, text: 20}, {from: 60, to: 120, text: 60}, {from: 120, to: 135, text: 15}]
widget:
  type: clock
  start: '10:40'
  stepMinutes: 10
  maxHours: 3
  challenge:
    prompt: A train leaves at 10:40 and travels for 100 minutes. Turn the clock to when it arrives.
    success: It takes 20 minutes to reach 11:00, 60 more to reach 12:00, and the last 20 to reach 12:20.
    time: '12:20'
recognitionCues:
  - The problem asks when something started, when it ends or how long it took.
  - A clock is fast, slow, stopped or missing a hand.
  - Something happens again every so many minutes.
commonMistakes:
  - Borrowing 100 minutes from an hour. It has only 60.
  - Reading 4:50 as 5:50 because the hour hand is near the 5.
  - Correcting a clock the wrong way. If it is fast, the real time is earlier.
beginnerBody: |
  The **short hand** tells the hour. The **long hand** tells the minutes. Count 5 for each number it passes.

  The long hand goes all the way around in one **hour**. That is 60 minutes.

  Halfway around is **half an hour**, or 30 minutes. At half past 3, the short hand is between 3 and 4.
beginnerFigure:
  type: panels
  altText: A clock at 3 o'clock, then a clock at half past 3.
  between: arrow
  panels:
    - {type: clock, time: '3:00', numerals: all, caption: '3:00'}
    - {type: clock, time: '3:30', numerals: all, caption: '3:30'}
beginnerWidget:
  type: clock
  start: '3:00'
  stepMinutes: 30
  challenge:
    prompt: Each game takes half an hour. Turn the clock to the end of 4 games.
    success: Two half hours make one hour. So 4 games take 2 hours.
    time: '5:00'
beginnerRecognitionCues:
  - You see a clock.
  - The question asks "when" or "how long".
beginnerCommonMistakes:
  - Do not mix up the hands. The short one tells the hour.
  - The long hand on 6 means 30 minutes, not 6.
examples:
  - gradeBand: 1-2
    stem: A cake goes in the oven at this time. It bakes for one hour. Then it cools for half an hour. When is it ready?
    figure:
      type: clock
      altText: A clock with its short hand between 1 and 2 and its long hand on 6.
      time: '1:30'
    steps:
      - text: First read the clock. When does the cake go in?
        checkpoint:
          options:
            - {text: Half past 1, correct: true, feedback: 'The short hand has passed 1, but it is not at 2 yet.'}
            - {text: Half past 2, feedback: The short hand is not at 2 yet.}
            - {text: 6 o'clock, feedback: The long hand is on 6. The short hand tells the hour.}
      - text: In one hour, the long hand goes all the way around. Now it is half past 2.
        figure:
          type: clock
          altText: The clock shows half past 2.
          time: '2:30'
      - text: Half an hour more takes the long hand up to 12. The cake is ready at **3 o'clock**.
        figure:
          type: clock
          altText: The clock shows 3 o'clock.
          time: '3:00'
  - gradeBand: 1-2
    stem: Eli's clock shows 7:45. It is 10 minutes **slow**. His bus comes at 8:15. How many minutes does he really have?
    figure:
      type: clock
      altText: A clock that shows 7:45.
      time: '7:45'
    steps:
      - text: A slow clock is behind. What is the real time?
        checkpoint:
          options:
            - {text: '7:35', feedback: 'The clock is behind, so the real time is later.'}
            - {text: '7:55', correct: true, feedback: The real time is 10 minutes after 7:45.}
      - text: Stop at the full hour. It is 5 minutes to 8:00. Then it is 15 more to 8:15.
        figure:
          type: numberLine
          altText: A jump of 5 minutes from 7:55 to 8:00, and a jump of 15 minutes to 8:15.
          min: 55
          max: 75
          step: 5
          labels: [{at: 55, text: '7:55'}, {at: 60, text: '8:00'}, {at: 75, text: '8:15'}]
          jumps: [{from: 55, to: 60, text: 5}, {from: 60, to: 75, text: 15}]
      - text: Eli has $5 + 15 = 20$ minutes.
  - gradeBand: 3-5
    stem: A magic show has two acts of 48 minutes each, with a 15-minute break between them. It ends at 1:10 PM. When did it begin?
    steps:
      - text: Find the whole length first, so that you count back only once. It is $48 + 15 + 48 = 111$ minutes.
      - text: Whole hours are easier, and 111 minutes is 9 short of 2 hours. Two hours before 1:10 PM is 11:10 AM.
        figure:
          type: numberLine
          altText: Two jumps of one hour go back from 1:10 to 12:10 and then to 11:10.
          min: 0
          max: 120
          step: 60
          labels: [{at: 0, text: '11:10'}, {at: 60, text: '12:10'}, {at: 120, text: '1:10'}]
          jumps: [{from: 120, to: 60, text: 1 hour}, {from: 60, to: 0, text: 1 hour}]
      - text: What should you do with the 9 minutes?
        checkpoint:
          options:
            - {text: Go back 9 more, feedback: That would make the show $120 + 9 = 129$ minutes long.}
            - {text: Go forward 9, correct: true, feedback: 'You went back 120 minutes, which was 9 too many.'}
      - text: The show began at **11:19 AM**.
  - gradeBand: 6-8
    stem: A theater's lobby clock gains 5 minutes every hour. At 9:04 AM, Zora has the ladder out to reset it. She wants it to be exactly right when the play starts at 3:40 PM. What time should she set it to?
    steps:
      - text: First find how long the clock will run. Stop at the full hours, 10:00 and 3:00. That gives $56 + 300 + 40 = 396$ real minutes.
        figure:
          type: numberLine
          altText: Jumps of 56 minutes from 9:04 to 10:00, 300 minutes to 3:00, and 40 minutes to 3:40.
          min: 0
          max: 420
          step: 60
          labels: [{at: 4, text: '9:04'}, {at: 180, text: noon}, {at: 400, text: '3:40'}]
          points: [4, 400]
          jumps: [{from: 4, to: 60, text: 56}, {from: 60, to: 360, text: 300}, {from: 360, to: 400, text: 40}]
      - text: How many real minutes does the clock take to gain 1 minute?
        checkpoint:
          options:
            - {text: '5', feedback: That is what it gains in a whole hour.}
            - {text: '12', correct: true, feedback: 'It gains 5 in 60 real minutes, and $60 \div 5 = 12$.'}
            - {text: '13', feedback: 'The clock itself counts 13 minutes in that time, but one of them is the gain.'}
      - text: By 3:40 it will gain $396 \div 12 = 33$ minutes. How should it start?
        checkpoint:
          options:
            - {text: 33 minutes behind, correct: true, feedback: Its gain then closes the gap just as the play starts.}
            - {text: 33 minutes ahead, feedback: It would gain 33 more and end up 66 minutes ahead.}
      - text: Go back 4 minutes to 9:00, and then 29 more. Zora should set the clock to **8:31**.
  - gradeBand: 6-8
    stem: Malik plays one song 4 times with no pauses. His phone, which hides the seconds, shows 5:52 when he starts and 6:07 when he finishes. The song lasts a whole number of seconds. At most how many?
    steps:
      - text: From 5:52 to 6:07 is $8 + 7 = 15$ minutes. But each reading stands for a whole minute of possible moments.
        figure:
          type: numberLine
          altText: The start lies in the minute after 5:52, and the finish lies in the minute after 6:07.
          min: 51
          max: 69
          labels: [{at: 52, text: '5:52'}, {at: 60, text: '6:00'}, {at: 67, text: '6:07'}]
          ranges: [{from: 52, to: 53, text: start}, {from: 67, to: 68, text: finish}]
      - text: What is the longest that the four plays could take?
        checkpoint:
          options:
            - {text: Exactly 15 minutes, feedback: He could finish well after the phone first shows 6:07.}
            - {text: Just under 16 minutes, correct: true, feedback: He could start right at 5:52 and finish just before 6:08.}
            - {text: Just under 17 minutes, feedback: 'He cannot start before 5:52, or the phone would show 5:51.'}
      - text: Four plays take less than $16 \times 60 = 960$ seconds, so one takes less than $960 \div 4 = 240$.
      - text: The song lasts at most **239 seconds**.
