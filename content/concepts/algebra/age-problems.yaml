body: |
  The **age gap** between two people never changes. Sam is 8 and Lia is 2, so the gap is 6 years. In 4 years they will be 12 and 6, still 6 apart.

  ### Why the gap stays

  Each year adds 1 to both ages, so nobody catches up. The gap is simply how old Sam was when Lia was born.

  A gap from any year works in every other year, and gaps join. If Max is 3 years older than Sam, then Max is $3 + 6 = 9$ years older than Lia.

  ### "Times as old" does change

  Sam is 4 times as old as Lia now, but soon he will be only twice as old. Draw bars for the moment in the clue, with one box for the younger age. At "4 times as old", the gap covers 3 boxes. At "twice as old", it covers 1 box, so the younger age **equals the gap**.

  ### Totals grow faster

  A total of ages gains **1 a year for each person**. In 5 years, the total for three children grows by $3 \times 5 = 15$, while their dad gains only 5.

  Check who was there the whole time. A baby born 2 years ago adds only 2 to the total, not 5.

  ### "When I was your age"

  Sam was Lia's age exactly one gap **ago**. Lia will be Sam's age exactly one gap **from now**. Move everyone in the story by that many years.
figure:
  type: barModel
  altText: Now Sam is 8 and Lia is 2. Four years later both bars are 4 longer. Both times, Sam's bar sticks out by a gap of 6.
  bars:
    - {name: Sam 8, fill: shade, parts: [{size: 2, text: 2}, {size: 6, text: gap 6, fill: yellow}], braces: [{text: Now, above: true}]}
    - {name: Lia 2, fill: shade, parts: [{size: 2, text: 2}]}
    - {name: Sam 12, fill: shade, parts: [{size: 4, text: '+4', fill: green}, {size: 2, text: 2}, {size: 6, text: gap 6, fill: yellow}], braces: [{text: 4 years later, above: true}]}
    - {name: Lia 6, fill: shade, parts: [{size: 4, text: '+4', fill: green}, {size: 2, text: 2}]}
widget:
  type: ratioBar
  bars: [{label: Aunt, extra: 22}, {label: Kit, extra: 4}]
  max: 16
  show: [difference]
  addedLabel: Years later
  adjustable: [added]
  challenge:
    prompt: Kit is 4 and his aunt is 22. Let years pass until she is exactly 3 times as old as he is.
    success: The gap stayed 18. At 3 times as old, the gap is twice Kit's age. So he is 9, and she is $3 \times 9 = 27$.
    second: 9
recognitionCues:
  - The story jumps in time, with "years ago" or "in 5 years".
  - One person is, was or will be some number of times as old as another.
  - You know what several ages add up to.
commonMistakes:
  - Making one person older and leaving the others the same age.
  - Adding the years to a total only once. Add them once for each person.
  - Thinking that "twice as old" stays true. Only the gap stays.
beginnerBody: |
  Sam is 5. Lia is 3. Sam is 2 years older.

  Next year, **both** are 1 year older. Sam is 6 and Lia is 4. Sam is **still** 2 years older.

  Lia can never catch up. The **gap** between their ages stays the same.
beginnerFigure:
  type: barModel
  altText: With one balloon for each year, Sam has 5 and Lia has 3. Next year Sam has 6 and Lia has 4. Both times Sam has 2 extra balloons.
  bars:
    - {name: Sam, fill: light, parts: [{object: balloon, count: 3}, {object: balloon, count: 2, fill: yellow}], braces: [{text: Now, above: true}]}
    - {name: Lia, fill: light, parts: [{object: balloon, count: 3}]}
    - {name: Sam, fill: light, parts: [{object: balloon, count: 4}, {object: balloon, count: 2, fill: yellow}], braces: [{text: Next year, above: true}]}
    - {name: Lia, fill: light, parts: [{object: balloon, count: 4}]}
beginnerWidget:
  type: ratioBar
  bars: [{label: Max, extra: 7}, {label: Zoe, extra: 4}]
  max: 8
  show: [difference]
  addedLabel: Years later
  adjustable: [added]
  challenge:
    prompt: Max is 7 and Zoe is 4. Add years until Zoe is 8. Watch the gap.
    success: Zoe is 8 and Max is 11. He is still 3 years older.
    second: 8
beginnerRecognitionCues:
  - The story tells how old someone is.
  - It asks about years ago or years from now.
beginnerCommonMistakes:
  - Do not make just one person older. Everyone gets older.
  - Two ages together go up by 2 each year, not 1.
examples:
  - gradeBand: 1-2
    stem: Ben has a cat and a dog. Today their ages add up to 5. What will their ages add up to in 3 years?
    figure:
      type: scene
      altText: The cat's age plus the dog's age equals 5.
      rows: [[cat-face, +, dog-face, =, 5]]
    steps:
      - text: We do not know each age. But we know that each pet will have 3 more birthdays.
        figure:
          type: scene
          altText: The cat gets three birthday cakes, and so does the dog.
          rows:
            - [cat-face, +, 3 birthday-cake]
            - [dog-face, +, 3 birthday-cake]
      - text: How many years get added in all?
        checkpoint:
          options:
            - {text: '3', feedback: That is just the cat. The dog gets older too.}
            - {text: '6', correct: true, feedback: The cat adds 3 and the dog adds 3.}
      - text: Their ages will add up to $5 + 6 = 11$.
  - gradeBand: 3-5
    stem: A parrot turned 24 on the day Mina was born. Today it is 7 times as old as Mina. In how many years will it be 3 times as old as she is?
    steps:
      - text: The gap is 24 years forever, so use it at both moments. For today, draw 1 box for Mina and 7 for the parrot.
        figure:
          type: barModel
          altText: The parrot has seven boxes and Mina has one. The six extra boxes are the gap of 24.
          bars:
            - {name: Parrot, fill: shade, parts: [{count: 1}, {count: 6, fill: yellow}], braces: [{text: gap 24, from: 1, above: true}]}
            - {name: Mina, fill: shade, parts: 1}
      - text: The gap covers 6 boxes. So today Mina is $24 \div 6 = 4$.
      - text: How old will Mina be when the parrot is 3 times as old as she is?
        checkpoint:
          options:
            - {text: '8', feedback: 'The parrot will have 3 boxes, but the gap covers only 2 of them.'}
            - {text: '12', correct: true, feedback: 'The gap will cover 2 boxes, and $24 \div 2 = 12$.'}
            - {text: '36', feedback: That will be the parrot's age. Mina is just one box.}
      - text: Mina goes from 4 to 12, so it happens in $12 - 4 = 8$ years.
        figure:
          type: barModel
          altText: Later the parrot has three boxes of 12 and Mina has one. The gap is still 24.
          bars:
            - {name: Parrot, fill: shade, parts: [12, {text: 12, count: 2, fill: yellow}], braces: [{text: gap 24, from: 1, above: true}]}
            - {name: Mina, fill: shade, parts: [12]}
  - gradeBand: 3-5
    stem: An old sign at the zoo says, "The ages of our three elephants add up to 32. Tembo, the youngest, is 5." Today the same three ages add up to 53. How old is Tembo today?
    steps:
      - text: You need to know how old the sign is, and the total works like a clock. It has grown by $53 - 32 = 21$.
      - text: How many years have passed?
        checkpoint:
          options:
            - {text: '7', correct: true, feedback: 'Three elephants add 3 a year, and $21 \div 3 = 7$.'}
            - {text: '21', feedback: 'In 21 years, each of the three elephants would add 21.'}
      - text: Each elephant is 7 years older than on the sign. Tembo is $5 + 7 = 12$.
        figure:
          type: barModel
          altText: The total on the sign is 32. Today's total of 53 is that 32 and three parts of 7.
          bars:
            - {name: Sign, fill: shade, parts: [{size: 32, text: 32}]}
            - {name: Today, fill: shade, parts: [{size: 32, text: 32}, {size: 7, text: 7, count: 3, fill: yellow}], braces: [{text: 53}]}
  - gradeBand: 6-8
    stem: Exactly six years ago, the ages of a band's four members added up to 58. Since then only the drummer has been replaced, and today the ages add up to 77. The old drummer is now 21. How old is the new one?
    steps:
      - text: Two things changed the total, the passing years and the new drummer. Deal with the years first.
      - text: What would the total be today if the old drummer had stayed?
        checkpoint:
          options:
            - {text: '64', feedback: That adds 6 years for only one member.}
            - {text: '76', feedback: That ages three members. The old drummer gained 6 years too.}
            - {text: '82', correct: true, feedback: 'All four gained 6 years, and $58 + 4 \times 6 = 82$.'}
      - text: The real total is $82 - 77 = 5$ less. That is the age gap between the drummers, and it is the same whenever the change happened.
      - text: The new drummer is $21 - 5 = 16$.
  - gradeBand: 6-8
    stem: Noor tells her brother Eli, "When I was your age, you were 6. When you are my age, our ages will add up to 47." How old is Noor now?
    steps:
      - text: Each jump in time is one age gap, so call the gap $g$. One gap ago Eli was 6. Now he is $6 + g$, and Noor is $6 + 2g$.
        figure:
          type: barModel
          altText: Now Eli's bar is 6 and one gap. Noor's bar is 6 and two gaps.
          bars:
            - {name: Eli, fill: shade, parts: [{size: 6, text: 6}, {size: 7, text: g, fill: yellow}]}
            - {name: Noor, fill: shade, parts: [{size: 6, text: 6}, {size: 7, text: g, count: 2, fill: yellow}]}
      - text: How old will Noor be when Eli reaches her present age?
        checkpoint:
          options:
            - {text: $6 + 2g$, feedback: That will be Eli's age. Noor gets older too.}
            - {text: $6 + 3g$, correct: true, feedback: One more gap passes for both of them.}
            - {text: $6 + 4g$, feedback: 'Eli is only one gap behind her, so only $g$ years pass.'}
      - text: Their ages will then hold two 6s and five gaps. So $5g = 47 - 12$, and $g = 7$.
        figure:
          type: barModel
          altText: One gap later, Eli's bar is 6 and two gaps, and Noor's is 6 and three gaps. The total is 47.
          bars:
            - {name: Eli, fill: shade, parts: [{size: 6, text: 6}, {size: 7, text: g, fill: yellow}, {size: 7, text: g, fill: green}]}
            - {name: Noor, fill: shade, parts: [{size: 6, text: 6}, {size: 7, text: g, count: 2, fill: yellow}, {size: 7, text: g, fill: green}]}
          total: 47
      - text: Noor is now $6 + 2 \times 7 = 20$.
