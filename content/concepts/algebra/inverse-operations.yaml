body: |
  When you know how a story ends, you can **undo** its steps to find how it began. A number is tripled, then 4 is added, and the result is 19. Going back, $19 - 4 = 15$ and $15 \div 3 = 5$.

  ### Why the last step goes first

  You put on socks and then shoes, but the shoes come off first. In the same way, the 19 came straight from the last step, so that is the only step you can undo. Undoing it uncovers the step before.

  ### Find the opposite

  - Adding and subtracting undo each other. So do multiplying and dividing.
  - Left undoes right, and a turn is undone by turning back.
  - A swap is undone by the same swap.
  - A gift is undone by giving it back. The total stays the same.
  - Going halfway to a tree is undone by **doubling** your distance from that tree.

  ### When you are not told the steps

  Sometimes each move has several choices. Ask, **"What could the last move have been?"** Try undoing each choice, and drop any that gives something impossible, like half a coin or a spot off the path. Often only one is left. If more are left, follow each until it works or gets stuck.

  ### When many starts give one result

  Rounding, or dropping a digit, loses information. A whole number that rounds to 50, to the nearest ten, could be anything from 45 to 54. Carry both the **least** and the **greatest** possibility back through each step.
figure:
  type: graph
  altText: Arrows lead from 5 to 15 by times 3, and on to 19 by plus 4. Return arrows lead back by minus 4 and divided by 3.
  directed: true
  nodes:
    start: {at: [0, 0], text: 5, fill: yellow}
    middle: {at: [1, 0], text: 15}
    end: {at: [2, 0], text: 19}
  edges:
    - {from: start, to: middle, text: × 3, bend: 0.3}
    - {from: middle, to: end, text: + 4, bend: 0.3}
    - {from: end, to: middle, text: − 4, bend: 0.3, highlight: true}
    - {from: middle, to: start, text: ÷ 3, bend: 0.3, highlight: true}
widget:
  type: functionMachine
  steps: [{operation: subtract, by: 2}, {operation: multiply, by: 4}, {operation: add, by: 5}]
  input: 3
  min: 2
  showInverse: true
  challenge:
    prompt: Which number comes out as 33? Undo the steps in your head, then test it.
    success: 'The last step is undone first: $33 - 5 = 28$, then $28 \div 4 = 7$, then $7 + 2 = 9$.'
    output: 33
recognitionCues:
  - You are told the end and asked what there was "at first" or "before".
  - Several changes happen one after another.
  - Going forward has many choices, but the final result is known.
commonMistakes:
  - Using the opposite steps but keeping the old order.
  - Undoing "give away a third" by adding a third of what is left. If 12 are left, they are two thirds, so 6 were given away.
  - Skipping the check. Run your answer forward and see that it reaches the end.
beginnerBody: |
  Mia has some shells. She gets 4 more. Then she loses 1. Now she has 8. How many did she have at first?

  Start at the end. **Undo the last step first.**

  Put 1 back: $8 + 1 = 9$.\
  Take 4 away: $9 - 4 = 5$.

  She had 5.

  You can undo moves too. Left undoes right. Down undoes up.
beginnerFigure:
  type: graph
  altText: Arrows lead from 5 to 9 by plus 4, and on to 8 by minus 1. Return arrows lead back by plus 1 and minus 4.
  directed: true
  nodes:
    start: {at: [0, 0], text: 5, fill: yellow}
    middle: {at: [1, 0], text: 9}
    end: {at: [2, 0], text: 8}
  edges:
    - {from: start, to: middle, text: + 4, bend: 0.3}
    - {from: middle, to: end, text: − 1, bend: 0.3}
    - {from: end, to: middle, text: + 1, bend: 0.3, highlight: true}
    - {from: middle, to: start, text: − 4, bend: 0.3, highlight: true}
beginnerWidget:
  type: functionMachine
  steps: [{operation: add, by: 5}, {operation: subtract, by: 2}]
  input: 3
  max: 12
  showInverse: true
  challenge:
    prompt: Make 10 come out. What number must go in?
    success: Go back from 10. Add 2 to get 12. Take away 5 to get 7.
    output: 10
beginnerRecognitionCues:
  - You know how the story ends.
  - The question says "at first" or "before".
beginnerCommonMistakes:
  - Do not do the same step again. If the story adds, take away.
  - Do not start with the first step. Start with the last.
examples:
  - gradeBand: 1-2
    stem: Some birds sit on a fence. Half of them fly away. Then 3 new birds land. Now there are 8. How many birds were there at first?
    figure:
      type: graph
      altText: An unknown number is halved, then 3 is added, which gives 8.
      directed: true
      nodes:
        start: {at: [0, 0], text: '?', fill: yellow}
        middle: {at: [1, 0]}
        end: {at: [2, 0], text: 8}
      edges:
        - &birdsLeave {from: start, to: middle, text: half, bend: 0.3}
        - &birdsLand {from: middle, to: end, text: + 3, bend: 0.3}
    steps:
      - text: We know the end, so start there. The last thing that happened was 3 birds landing.
      - text: How many birds were there just before those 3 landed?
        checkpoint:
          options:
            - {text: '5', correct: true, feedback: 'Take the new birds away: $8 - 3 = 5$.'}
            - {text: '11', feedback: There were fewer birds before they landed. Take 3 away.}
      - text: Those 5 birds are the half that stayed. So 5 flew away. Bring them back.
      - text: At first there were $5 + 5 = 10$ birds.
        figure:
          type: graph
          altText: Return arrows lead from 8 to 5 by minus 3, and from 5 to 10 by doubling.
          directed: true
          nodes:
            start: {at: [0, 0], text: 10, fill: yellow}
            middle: {at: [1, 0], text: 5}
            end: {at: [2, 0], text: 8}
          edges:
            - *birdsLeave
            - *birdsLand
            - {from: end, to: middle, text: − 3, bend: 0.3, highlight: true}
            - {from: middle, to: start, text: double, bend: 0.4, highlight: true}
  - gradeBand: 3-5
    stem: Rin takes the toy at the left end of her shelf and puts it at the right end. Then she swaps the two middle toys. Now the shelf looks like this. Which toy was at the right end at first?
    figure:
      type: scene
      altText: From left to right, a robot, a drum, a sailboat and a teddy bear.
      ground: true
      rows: [[robot, drum, sailboat, teddy-bear]]
    steps:
      - text: You know only how the shelf ends up, so go back from there. Which move do you undo first?
        checkpoint:
          options:
            - {text: The move to the right end, feedback: 'That happened first, so it is undone last.'}
            - {text: The swap, correct: true, feedback: The swap happened last.}
      - text: A swap undoes itself. Swap the two middle toys again.
        figure:
          type: scene
          altText: Before the swap, the order was robot, sailboat, drum, teddy bear.
          ground: true
          rows: [[robot, sailboat, drum, teddy-bear]]
      - text: How do you undo Rin's first move?
        checkpoint:
          options:
            - {text: Move the bear to the left end, correct: true, feedback: 'The bear is at the right end, so it is the toy that she moved.'}
            - {text: Move the robot to the right end, feedback: That repeats her move. Go the opposite way.}
      - text: That is the shelf as it began. The **drum** was at the right end.
        figure:
          type: scene
          altText: At first, the order was teddy bear, robot, sailboat, drum.
          ground: true
          rows: [[teddy-bear, robot, sailboat, drum]]
  - gradeBand: 3-5
    stem: A witch knows two spells. Zip doubles the frogs in her pond. Zap doubles them too, but then one frog hops away. After three spells she has 43 frogs. How many did she have at first?
    steps:
      - text: You are not told which spells she used, but each result gives it away. Zip always leaves an even number, and Zap always leaves an odd one.
      - text: 43 is odd, so the last spell was Zap. How many frogs were there just before it?
        checkpoint:
          options:
            - {text: '21', feedback: Zap turns 21 into 41. Put the lost frog back before you halve.}
            - {text: '22', correct: true, feedback: 'One frog comes back to make 44, and half of that is 22.'}
            - {text: '44', feedback: That brings the lost frog back. Now undo the doubling.}
      - text: 22 is even, so it came from Zip. Before that there were $22 \div 2 = 11$ frogs.
      - text: 11 is odd, so it came from Zap. At first she had $(11 + 1) \div 2 = 6$ frogs.
        figure:
          type: graph
          altText: Zap turns 6 into 11, Zip turns 11 into 22, and Zap turns 22 into 43.
          directed: true
          nodes:
            start: {at: [0, 0], text: 6, fill: yellow}
            first: {at: [1, 0], text: 11}
            second: {at: [2, 0], text: 22}
            end: {at: [3, 0], text: 43}
          edges:
            - {from: start, to: first, text: Zap, bend: 0.45}
            - {from: first, to: second, text: Zip, bend: 0.45}
            - {from: second, to: end, text: Zap, bend: 0.45}
  - gradeBand: 6-8
    stem: Ira pours water from a jug into a pot until the amount in the pot has doubled. Then she pours a third of the pot's water back. Now the jug holds 34 ounces and the pot holds 24. How many ounces did the jug hold at first?
    figure:
      type: table
      altText: At the end the jug holds 34 and the pot 24. The rows for between the pours and for the start are empty.
      header: both
      rows:
        - ['', Jug, Pot]
        - [End, 34, 24]
        - [Between, '', '']
        - [Start, {text: '?', fill: yellow}, '']
    steps:
      - text: Both pours are described by what they do to the pot, so follow the pot backward. The jug always holds the rest of the $34 + 24 = 58$ ounces.
      - text: How much was in the pot just before it lost a third of its water?
        checkpoint:
          options:
            - {text: 32 ounces, feedback: 'That adds a third of 24. She poured a third of the earlier, larger amount.'}
            - {text: 36 ounces, correct: true, feedback: 'The 24 ounces are two thirds. Each third is 12, and three make 36.'}
            - {text: 72 ounces, feedback: 'The 24 ounces are the two thirds that stayed, not the third that left.'}
      - text: The first pour doubled the pot to 36 ounces, so the pot began with $36 \div 2 = 18$.
        figure:
          type: table
          altText: Between the pours the jug held 22 and the pot 36. At the start the pot held 18.
          header: both
          rows:
            - ['', Jug, Pot]
            - [End, 34, 24]
            - [Between, 22, 36]
            - [Start, {text: '?', fill: yellow}, 18]
      - text: The jug began with $58 - 18 = 40$ ounces.
  - gradeBand: 6-8
    stem: In each round of a card contest, the players fill as many tables of 4 as they can, and anyone left over goes home. Only the winner at each table stays. After two rounds, 5 players remain. How many different starting numbers of players are possible?
    steps:
      - text: A round hides how many players were left over, which can be 0 to 3. So undoing it gives a range, and you track both ends.
      - text: Five winners came from 5 full tables. Round 2 began with at least $5 \times 4 = 20$ players and at most $20 + 3 = 23$.
        figure:
          type: table
          altText: At the end there are 5 players. Round 2 began with 20 to 23. Round 1 is unknown.
          header: both
          rows:
            - ['', Least, Greatest]
            - [End, 5, 5]
            - [Round 2, 20, 23]
            - [Round 1, '', {text: '?', fill: yellow}]
      - text: What is the greatest number of players that could have begun round 1?
        checkpoint:
          options:
            - {text: '83', feedback: That uses 20 tables. Round 1 could have had 23 winners.}
            - {text: '92', feedback: 'That fills 23 tables, but 3 more players could have gone home.'}
            - {text: '95', correct: true, feedback: 'With 3 left over, there were $23 \times 4 + 3 = 95$.'}
      - text: The least is $20 \times 4 = 80$, and every number in between works too. That makes $95 - 80 + 1 = 16$ possible starting numbers.
        figure:
          type: table
          altText: The finished table shows that round 1 began with 80 to 95 players.
          header: both
          rows:
            - ['', Least, Greatest]
            - [End, 5, 5]
            - [Round 2, 20, 23]
            - [Round 1, {text: 80, fill: yellow}, {text: 95, fill: yellow}]
