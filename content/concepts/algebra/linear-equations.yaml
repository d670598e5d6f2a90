body: |
  An **equation** describes one amount in two ways. If 3 equal bags and 2 loose marbles match 1 bag and 10 loose marbles, then $3x + 2 = x + 10$. The letter $x$ stands for the number in a bag, and $3x$ means $3 \times x$.

  ### Why you do the same to both sides

  The two sides are the same number. Change them in the same way, and they must still be equal. So pick changes that get $x$ by itself. Here, remove one $x$, remove 2, and halve:

  $$\begin{aligned} 3x + 2 &= x + 10 \\ 2x + 2 &= 10 \\ 2x &= 8 \\ x &= 4 \end{aligned}$$

  ### From story to equation

  1. **Name** one unknown. Choose the one that makes the rest easy to describe, even if the question asks for something else.
  2. **Describe** the other amounts with that letter. A 7-inch plant that grows 2 inches a week is $7 + 2x$ inches tall after $x$ weeks.
  3. **Match** two descriptions. Look for "the same", "twice as many", or one thing that can be counted in two ways.
  4. **Solve**, check in the story, and answer what was asked.

  ### Tidy up first

  Open parentheses, so that $3(x - 2)$ becomes $3x - 6$. Clear fractions by multiplying **every** term by a common denominator. Tripling $\frac{x}{3} + 4 = x$ gives $x + 12 = 3x$.

  A second unknown may drop out. In $2x + y = y + 10$, take $y$ from both sides.

  ### When the story has cases

  "Two of them are equal" does not say which two. Write one equation for each possibility and solve them all. Keep only the solutions that fit their own case.
figure:
  type: barModel
  altText: Two bars of equal length. One is three boxes marked x and a 2. The other is one box marked x and a 10.
  bars:
    - {fill: shade, parts: [{size: 4, text: x, count: 3}, {size: 2, text: 2, fill: yellow}], braces: [{text: 3x + 2, above: true}]}
    - {fill: shade, parts: [{size: 4, text: x}, {size: 10, text: 10, fill: yellow}], braces: [{text: x + 10}]}
widget:
  type: balanceRemoval
  left: {boxes: 3, weight: 3}
  right: {boxes: 2, weight: 8}
  letters: true
  challenge:
    prompt: Solve $3x + 3 = 2x + 8$. Take things off until one $x$ is alone on a level scale.
    success: Both sides lost $2x$ and 3, so they are still equal. That leaves $x = 5$.
    boxesAlone: 1
recognitionCues:
  - Two plans, shapes or people end up with the same amount.
  - After a change, one amount is a given number of times another.
  - You cannot work backward, because the unknown appears at both ends of the story.
commonMistakes:
  - Multiplying the wrong side. If Al has 3 times as many as Bea, multiply **Bea's** amount by 3.
  - Writing $3(x - 8)$ as $3x - 8$. The 8 is tripled too.
  - Clearing fractions but forgetting to multiply the whole numbers.
  - Answering with $x$ when the question asks for an amount built from it.
examples:
  - gradeBand: 3-5
    stem: Ivy has \$5 and adds \$4 to it every week. Theo has \$47 and spends \$3 every week. One week they have the same amount. How much does each have then?
    steps:
      - text: Both amounts depend on the number of weeks, so call that $w$. Ivy will have $5 + 4w$ dollars, and Theo will have $47 - 3w$.
      - text: '"The same amount" gives $5 + 4w = 47 - 3w$. To get $w$ on one side only, add $3w$ to both. What do you get?'
        checkpoint:
          options:
            - {text: $5 + w = 47$, feedback: That adds $3w$ on the right but takes it away on the left.}
            - {text: $5 + 7w = 47$, correct: true, feedback: 'The right side gets its $3w$ back, and the left gains $3w$ too.'}
            - {text: $5 + 4w = 47$, feedback: That changes only the right side.}
      - text: Take 5 from both sides to get $7w = 42$. So $w = 6$ weeks.
        figure:
          type: barModel
          altText: Theo's 47 dollars split into Ivy's 5 dollars, her savings of 4w, and the 3w that he spends.
          bars:
            - parts: [{size: 5, text: 5, fill: yellow}, {size: 24, text: 4w}, {size: 18, text: 3w, dashed: true}]
              braces: [{text: 47, above: true}, {text: each has, to: 2}, {text: Theo spent, from: 2}]
      - text: The question asks for the money, not the weeks. Each has $5 + 4 \times 6 = 29$ dollars.
  - gradeBand: 3-5
    stem: A bus and a tram set off with the same number of riders. Then 8 people get off the bus, and 14 get on the tram. Now the tram has 3 times as many riders as the bus. How many did each set off with?
    steps:
      - text: One letter describes both, because they start out equal. If each began with $x$ riders, the bus now has $x - 8$ and the tram has $x + 14$.
      - text: Which equation says that the tram has 3 times as many?
        checkpoint:
          options:
            - {text: $3(x - 8) = x + 14$, correct: true, feedback: Three copies of the smaller group match the bigger group.}
            - {text: $x - 8 = 3(x + 14)$, feedback: The tram already has more. Tripling it cannot make the sides equal.}
            - {text: $3x - 8 = x + 14$, feedback: 'Triple what the bus has now, which is all of $x - 8$.'}
      - text: Three copies of $x - 8$ make $3x - 24$. Take one $x$ from both sides to get $2x - 24 = 14$. Then add 24 to get $2x = 38$.
      - text: So $x = 19$. That leaves 11 on the bus and puts 33 on the tram, which fits. Each set off with **19 riders**.
  - gradeBand: 6-8
    stem: Four identical planks, each 6 inches wide, form this square frame. The distance around the outside is twice the distance around the opening. How long is a plank?
    figure:
      type: geometry
      altText: Four planks, each 6 wide, lie end to side around a square opening.
      shapes:
        - &bottomPlank {rect: [0, 0, 18, 6], fill: shade}
        - &rightPlank {rect: [18, 0, 6, 18], fill: light}
        - &topPlank {rect: [6, 18, 18, 6], fill: shade}
        - &leftPlank {rect: [0, 6, 6, 18], fill: light}
        - &plankWidth {dimension: [[18, 0], [24, 0]], label: 6, side: s}
    steps:
      - text: Both squares can be measured with the plank's length, so call it $x$. An outer side is one length and one width, or $x + 6$.
        figure:
          type: geometry
          altText: The bottom of the frame is x and 6. The side of the opening, along the bottom plank, is unknown.
          shapes:
            - *bottomPlank
            - *rightPlank
            - *topPlank
            - *leftPlank
            - *plankWidth
            - {dimension: [[0, 0], [18, 0]], label: x, side: s}
            - {line: [[6, 6], [18, 6]], color: orange, width: thick, label: '?', side: n}
      - text: How long is a side of the opening?
        checkpoint:
          options:
            - {text: $x$, feedback: The left plank stands on part of the bottom plank's edge.}
            - {text: $x - 12$, feedback: 'Two widths come off the outer side, which is $x + 6$, not $x$.'}
            - {text: $x - 6$, correct: true, feedback: The left plank covers 6 inches of the bottom plank's edge.}
      - text: A square with twice the perimeter has twice the side. So $x + 6 = 2(x - 6)$, which is $x + 6 = 2x - 12$.
      - text: Take $x$ from both sides and add 12. A plank is $6 + 12 = 18$ inches long.
  - gradeBand: 6-8
    stem: Mateo cycles $\frac{1}{3}$ of a trail and stops at a bridge. He rides 10 more kilometers and finds that $\frac{1}{4}$ of the trail is left. How far is the bridge from the end of the trail?
    steps:
      - text: Both fractions are parts of the whole trail, so call its length $x$. The three stretches add up to it, so $\frac{x}{3} + 10 + \frac{x}{4} = x$.
        figure:
          type: barModel
          altText: A trail of length x has three stretches, a third of x, 10, and a quarter of x.
          bars:
            - {parts: [{size: 8, text: x ÷ 3}, {size: 10, text: 10, fill: yellow}, {size: 6, text: x ÷ 4}], braces: [{text: x}]}
      - text: Multiply both sides by 12 to clear the fractions. What do you get?
        checkpoint:
          options:
            - {text: $7x + 10 = 12x$, feedback: 'Every term is multiplied by 12, including the 10.'}
            - {text: $7x + 120 = 12x$, correct: true, feedback: 'The three terms become $4x$, 120 and $3x$.'}
            - {text: $7x + 120 = x$, feedback: The right side must be multiplied by 12 too.}
      - text: Take $7x$ from both sides. Then $120 = 5x$, so the trail is 24 kilometers long.
      - text: The bridge is $24 \div 3 = 8$ kilometers from the start, so it is $24 - 8 = 16$ kilometers from the end.
  - gradeBand: 6-8
    stem: A phone's battery reads 90 and falls steadily by 9 each hour. A tablet's reads 60 and falls steadily by 4 each hour. At two moments, the readings are exactly 10 apart. What does the phone read at the second one?
    steps:
      - text: Time drives both readings. After $t$ hours the phone reads $90 - 9t$ and the tablet reads $60 - 4t$. Either could be the higher one, so there are two cases.
      - text: If the phone is 10 higher, add 10 to the tablet's reading to match it, so $90 - 9t = 70 - 4t$. That gives $20 = 5t$, so $t = 4$.
      - text: Which equation says that the phone is 10 **lower** than the tablet?
        checkpoint:
          options:
            - {text: $90 - 9t = 50 - 4t$, correct: true, feedback: The phone matches the tablet's reading minus 10.}
            - {text: $80 - 9t = 60 - 4t$, feedback: 'If the phone must lose 10 to match, it is the higher one. That is the first case again.'}
      - text: This gives $40 = 5t$, so $t = 8$, and neither battery is empty yet. The phone reads $90 - 9 \times 8 = 18$.
        figure:
          type: table
          altText: After 4 hours the phone reads 54 and the tablet 44. After 8 hours the phone reads 18 and the tablet 28.
          rows:
            - [Hours, Phone, Tablet]
            - [0, 90, 60]
            - [4, 54, 44]
            - [8, {text: 18, fill: yellow}, 28]
