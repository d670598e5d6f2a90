body: |
  A week has 7 days, so dates that are 7 apart fall on the same day of the week, or **weekday**. If the 3rd is a Tuesday, so are the 10th, 17th, 24th and 31st. One date with its weekday fixes the whole month.

  ### Move around the page

  One square right adds 1. One square **down adds 7**. So you can read the gap between two squares even when they are blank. Two down and one left is $14 - 1 = 13$ days later.

  Each Tuesday's date is 1 more than that of the Monday before it, unless a new month begins between them.

  ### Why only leftover days matter

  A whole week passes through every weekday once and brings you back. Since $45 = 6 \times 7 + 3$, going 45 days past a Monday is like going 3 days, to Thursday.

  If you count only school days, a whole week is 5 days. Then skip 5 at a time.

  ### Four weeks and a bit

  April, June, September and November have 30 days. February has 28, or 29 in a leap year. The rest have 31.

  Four weeks use up 28 days, so a 31-day month has **3 extra days**. Its first three weekdays come five times, and the next month starts 3 weekdays later. A 30-day month has 2 extra days.

  ### When no weekday is given

  Slide each date back by sevens into the first week. The 13th and the 26th become the 6th and the 5th, so their weekdays are neighbors.

  A month can start in only seven ways. List the starts that fit one clue, then test them against the other clues.
figure:
  type: calendar
  altText: A 31-day month that starts on a Sunday. The Tuesdays 3, 10, 17, 24 and 31 are shaded in one column.
  firstDay: Sun
  days: 31
  shaded: [3, 10, 17, 24, 31]
widget:
  type: calendar
  firstWeekday: sunday
  dayCount: 30
  date: 30
  adjustable: [firstWeekday]
  challenge:
    prompt: Change the day this month starts on, so that it ends on a Friday.
    success: The 30th is four weeks after the 2nd, so they move together. Both are Fridays when the 1st is a Thursday.
    weekday: friday
recognitionCues:
  - The question asks “On what day of the week…?”
  - A calendar page has most of its dates missing.
  - A month has “five Fridays,” or something happens on “the third Monday.”
commonMistakes:
  - Counting the starting day. From the 1st to the 20th is 19 days, not 20.
  - Giving every month 30 days.
  - Forgetting that dates start over at 1 when a week runs into the next month.
beginnerBody: |
  A week has **7 days**. Then the same days come again.

  On a calendar, one step **down** is 7 days later. Here the Mondays are 2, 9, 16, 23 and 30.

  One step **right** is 1 day later. One step **left** is 1 day earlier.

  Jump whole weeks first. Then count the days left over.
beginnerFigure:
  type: calendar
  altText: A calendar with the Mondays 2, 9, 16, 23 and 30 shaded in one column.
  firstDay: Sun
  days: 30
  shaded: [2, 9, 16, 23, 30]
beginnerWidget:
  type: calendar
  firstWeekday: sunday
  date: 5
  challenge:
    prompt: Today is the 5th. The fair is in 2 weeks and 1 day. Find the day of the fair.
    success: Two steps down go to 12 and 19. One step right is Friday the 20th.
    date: 20
beginnerRecognitionCues:
  - You need a date or a day of the week.
  - Something happens on the same days every week.
beginnerCommonMistakes:
  - For “3 days later,” do not count today. Start with tomorrow.
  - For “3 days in a row,” the first day does count.
  - A whole week has 7 days, but only 5 school days.
examples:
  - gradeBand: 1-2
    stem: Mia plants a seed on Tuesday, April 6. It sprouts 16 days later. What day and date is that?
    figure:
      type: calendar
      altText: An April calendar. Only Tuesday the 6th is numbered.
      title: April
      firstDay: Thu
      days: 30
      show: [6]
      circled: [6]
    steps:
      - text: Counting 16 days is slow. Jump by weeks. What date is right under the 6?
        checkpoint:
          options:
            - {text: '7', feedback: The 7 is next to the 6. A step down is a whole week.}
            - {text: '12', feedback: Do not count the 6 itself. Count 7 more days.}
            - {text: '13', correct: true, feedback: One week later is $6 + 7 = 13$.}
      - text: One more week takes you to Tuesday the 20th. You have used $7 + 7 = 14$ days, so 2 days are left.
        figure:
          type: calendar
          altText: The Tuesdays 6, 13 and 20 are shaded.
          title: April
          firstDay: Thu
          days: 30
          show: [6, 13, 20]
          shaded: [6, 13, 20]
      - text: Which day is 2 days after Tuesday?
        checkpoint:
          options:
            - {text: Wednesday, feedback: That is just 1 day after Tuesday. Take one more step.}
            - {text: Thursday, correct: true, feedback: 'Step right two times: Wednesday, Thursday.'}
      - text: The seed sprouts on **Thursday, April 22**.
        figure:
          type: calendar
          altText: A shaded path goes down from 6 to 13 and 20, then right to 21 and 22. Thursday the 22nd is circled.
          title: April
          firstDay: Thu
          days: 30
          show: [6, 13, 20, 21, 22]
          shaded: [6, 13, 20, 21, 22]
          circled: [22]
  - gradeBand: 3-5
    stem: Diego puts three stickers on one month of his calendar, as shown. The three dates under them add up to 49. What date is under the tent?
    figure:
      type: grid
      altText: Three blank weeks. A kite is on Tuesday of the first, a fish on Monday of the second, and a tent on Thursday of the third.
      rows: ['..k....', '.f.....', '....t..']
      legend: {k: kite, f: tropical-fish, t: tent}
      top: &weekdays [Sun, Mon, Tue, Wed, Thu, Fri, Sat]
    steps:
      - text: The dates are hidden, but the gaps are not. How many days after the kite is the fish?
        checkpoint:
          options:
            - {text: '6', correct: true, feedback: 'One down adds 7, and one left takes away 1.'}
            - {text: '7', feedback: That is the square right under the kite. The fish is one to the left of it.}
            - {text: '8', feedback: 'A step left goes back a day, so take away 1.'}
      - text: The tent is two down and two right from the kite. That is $14 + 2 = 16$ days later.
        figure:
          type: grid
          altText: Counted from the kite, the fish is 6 days later and the tent is 16 days later.
          rows: ['..k....', '.f.....', '....t..']
          legend: {k: kite, f: {text: '+6', fill: cream}, t: {text: '+16', fill: cream}}
          top: *weekdays
      - text: Take those extra days off the total, and three copies of the kite's date are left. Since $49 - 6 - 16 = 27$, the kite is on $27 \div 3 = 9$.
      - text: The date under the tent is $9 + 16 = 25$.
  - gradeBand: 3-5
    stem: A puppy is born on Saturday, August 23. It moves to its new home on October 28. What day of the week is that? (August has 31 days, and September has 30.)
    steps:
      - text: Hop a month at a time, and keep only the days left over after whole weeks. From August 23 to September 23 is 31 days.
      - text: What day of the week is September 23?
        checkpoint:
          options:
            - {text: Saturday, feedback: That would be right after exactly 28 days. August has 3 more.}
            - {text: Monday, feedback: 'This hop crosses the end of August, so it is 31 days long, not 30.'}
            - {text: Tuesday, correct: true, feedback: 'Four weeks return to Saturday, and 3 more days reach Tuesday.'}
      - text: September has 30 days, or four weeks and 2 days. So October 23 is a Thursday.
        figure:
          type: table
          altText: August 23 is a Saturday. September 23 is 3 weekdays later, a Tuesday. October 23 is 2 weekdays later, a Thursday.
          rows:
            - [Date, Extra days, Day]
            - [Aug 23, '', Sat]
            - [Sep 23, '+3', Tue]
            - [Oct 23, '+2', {text: Thu, fill: cream}]
      - text: October 30 is a Thursday too, and the 28th is 2 days earlier. The puppy moves on a **Tuesday**.
  - gradeBand: 6-8
    stem: One year, October has five Fridays and November has five Tuesdays. What is the date of the second Sunday in December?
    steps:
      - text: In a 31-day month, only the weekdays of the 1st, 2nd and 3rd come five times. One of those is a Friday, so October 1 is a Wednesday, Thursday or Friday.
      - text: October's 3 extra days make November start 3 weekdays later. That leaves three cases.
        figure:
          type: table
          altText: If October 1 is a Wednesday, Thursday or Friday, then November 1 is a Saturday, Sunday or Monday.
          header: column
          rows:
            - [Oct 1, Wed, Thu, Fri]
            - [Nov 1, Sat, Sun, Mon]
      - text: Which start gives November five Tuesdays?
        checkpoint:
          options:
            - {text: Saturday, feedback: 'Then the Tuesdays are 4, 11, 18 and 25. That is only four.'}
            - {text: Sunday, feedback: 'The fifth Tuesday would be the 31st, and November has only 30 days.'}
            - {text: Monday, correct: true, feedback: 'The Tuesdays are 2, 9, 16, 23 and 30.'}
      - text: November ends on Tuesday the 30th, so the next Sunday is 5 days later, on December 5.
        figure:
          type: calendar
          altText: November starts on a Monday. Its five Tuesdays are shaded, and the last is the 30th.
          title: November
          firstDay: Mon
          days: 30
          shaded: [2, 9, 16, 23, 30]
      - text: The second Sunday is a week after that, on **December 12**.
  - gradeBand: 6-8
    stem: Three cousins have birthdays on March 9, April 17 and May 21. This year, one of the birthdays is on a Saturday and another is on a Sunday. On what day of the week is the remaining one?
    steps:
      - text: Weekdays are easy to compare inside one week, so slide all three dates into the first week of March. March 9 matches March 2.
      - text: Pretend that March never ends. April 17 is then March $31 + 17 = 48$. Going back six weeks gives March 6.
      - text: April has 30 days. Which date has the same weekday as May 21?
        checkpoint:
          options:
            - {text: March 5, correct: true, feedback: 'It is March $31 + 30 + 21 = 82$. Going back eleven weeks gives $82 - 77 = 5$.'}
            - {text: March 7, feedback: 'That matches March 21. The extra days of March and April shift the dates in May.'}
      - text: Sunday comes right after Saturday, and only the 5th and 6th are neighbors. So March 5 is a Saturday.
        figure:
          type: grid
          altText: March 1 to 7, from Tuesday to Monday. The 2nd, 5th and 6th are highlighted, on Wednesday, Saturday and Sunday.
          cells: [[1, {text: 2, fill: yellow}, 3, 4, {text: 5, fill: shade}, {text: 6, fill: shade}, 7]]
          top: [Tue, Wed, Thu, Fri, Sat, Sun, Mon]
      - text: March 2 is three days before that Saturday. The remaining birthday, March 9, is on a **Wednesday**.
