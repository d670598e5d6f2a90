body: |
  With two unknowns, combine the facts so that one unknown disappears. Suppose that $x + 3y = 17$ and $x + y = 9$. The first has two extra $y$'s and is 8 greater, so $y = 4$ and then $x = 5$.

  ### Why equations add and subtract

  The second equation says that $x + y$ and 9 are the same number. Taking $x + y$ from one side and 9 from the other is just doing the same to both sides. Adding works for the same reason.

  If nothing cancels, first **multiply** a whole equation until one unknown matches. Doubling $x + y = 9$ gives $2x + 2y = 18$.

  ### Substitute

  When a fact gives one unknown in terms of another, swap it in. If $y = 2x$ and $3x + y = 20$, then $3x + 2x = 20$, so $x = 4$. With more unknowns, keep swapping until one letter is left.

  ### Aim at the question

  You may not need each unknown. Add these two equations:

  $$\begin{aligned} 4x + y &= 23 \\ x + 4y &= 17 \end{aligned}$$

  You get $5x + 5y = 40$, so $x + y = 8$. Subtracting them gives $3x - 3y = 6$, so $x - y = 2$.

  With many similar equations, add them all, or a well-chosen few. Then count how often each unknown was used.

  ### Whole numbers are a clue

  One equation can be enough if the unknowns count things. In $5x + 3y = 19$, try $x = 0$, 1, 2 and 3. They leave 19, 14, 9 and 4 for $3y$. Only 9 is a multiple of 3, so $x = 2$ and $y = 3$.

  A product narrows things down too. If $x \times y = 35$, the unknowns are 1 and 35, or 5 and 7, in either order.
figure:
  type: barModel
  altText: One x and three y's make 17. One x and one y make 9. The two extra y's are marked 8.
  bars:
    - {name: 17, fill: shade, parts: [{size: 5, text: x}, {size: 4, text: y, fill: blue}, {size: 4, text: y, count: 2, fill: yellow}], braces: [{text: 17 − 9 = 8, from: 2, above: true}]}
    - {name: 9, fill: shade, parts: [{size: 5, text: x}, {size: 4, text: y, fill: blue}]}
widget:
  type: balance
  letters: true
  scales:
    - {left: {boxes: 1, balls: 1}, right: {weight: 7}}
    - {left: {boxes: 3, balls: 2}, right: {weight: 19}}
  challenge:
    prompt: Many pairs of $x$ and $y$ level the top scale. Find the one pair that levels both.
    success: Two copies of the top scale make $2x + 2y = 14$. The bottom one has one more $x$ and weighs 19, so $x = 5$ and $y = 2$.
    balanced: true
recognitionCues:
  - The same few things are mixed in different ways, and each mix has a total.
  - You know sums of pairs or of overlapping groups, but no single value.
  - The question asks for a sum or a difference of unknowns.
  - There are more unknowns than facts, but they must be whole numbers.
commonMistakes:
  - Doubling the left side of an equation and leaving its total unchanged.
  - Adding all the equations and forgetting that each unknown was counted more than once.
  - Struggling to find every unknown when only their sum is asked for.
examples:
  - gradeBand: 3-5
    stem: A pizza and 2 drinks cost \$14. Two pizzas and 5 drinks cost \$31. How much does a pizza cost?
    figure:
      type: scene
      altText: One pizza and two drinks cost 14 dollars. Two pizzas and five drinks cost 31 dollars.
      rows:
        - [pizza, 2 cup-with-straw, =, $14]
        - [2 pizza, 5 cup-with-straw, =, $31]
    steps:
      - text: The orders are easy to compare if they have the same number of pizzas. So buy the first order twice.
      - text: What does the doubled order tell you?
        checkpoint:
          options:
            - {text: 2 pizzas and 2 drinks cost \$28, feedback: Buying the order twice doubles the drinks too.}
            - {text: 2 pizzas and 4 drinks cost \$14, feedback: Twice the food costs twice the money.}
            - {text: 2 pizzas and 4 drinks cost \$28, correct: true, feedback: 'Everything doubles, on both sides.'}
      - text: Now the orders differ by just one drink. It costs $31 - 28 = 3$ dollars.
        figure:
          type: scene
          altText: Two pizzas and four drinks cost 28 dollars. The same with one more drink, which is ringed, costs 31 dollars.
          align: left
          rows:
            - [2 pizza, 4 cup-with-straw, =, $28]
            - [2 pizza, 4 cup-with-straw, {group: [cup-with-straw], in: loop}, =, $31]
      - text: Go back to the first order and take off its 2 drinks. A pizza costs $14 - 2 \times 3 = 8$ dollars.
  - gradeBand: 3-5
    stem: In a video game, a gem, a key and a crown each have their own value. The picture shows the points for three pairs. How many points are two crowns worth?
    figure:
      type: scene
      altText: A gem and a key make 11. A key and a crown make 19. A gem and a crown make 16.
      rows:
        - [gem-stone, +, old-key, =, 11]
        - [old-key, +, crown, =, 19]
        - [gem-stone, +, crown, =, 16]
    steps:
      - text: Each prize appears equally often, so add all three lines. They make $11 + 19 + 16 = 46$.
      - text: What are one gem, one key and one crown worth together?
        checkpoint:
          options:
            - {text: '23', correct: true, feedback: 'Each prize was counted twice, and $46 \div 2 = 23$.'}
            - {text: '46', feedback: 'Count the gems in the picture. The 46 includes two of every prize.'}
      - text: The gem and the key make 11 of those 23 points. So a crown is worth $23 - 11 = 12$.
        figure:
          type: scene
          altText: A crown, a gem and a key make 23. A gem and a key make 11.
          rows:
            - [crown, +, gem-stone, +, old-key, =, 23]
            - [gem-stone, +, old-key, =, 11]
      - text: Two crowns are worth $2 \times 12 = 24$ points.
  - gradeBand: 6-8
    stem: An engine with 2 tankers and 3 boxcars is 86 meters long. The same engine with 3 tankers and 5 boxcars is 126 meters long. Cars of one kind are equally long. How long is the engine with 1 tanker and 1 boxcar?
    figure:
      type: barModel
      altText: An engine, three tankers and five boxcars measure 126. An engine, two tankers and three boxcars measure 86. An engine with one of each is unknown.
      bars:
        - {name: 126, parts: [&engine {size: 20, text: e, fill: shade}, &tanker {size: 12, text: t, fill: blue}, *tanker, *tanker, &boxcar {size: 14, text: b, fill: yellow}, *boxcar, *boxcar, *boxcar, *boxcar]}
        - {name: 86, parts: [*engine, *tanker, *tanker, *boxcar, *boxcar, *boxcar]}
        - {name: '?', parts: [*engine, *tanker, *boxcar]}
    steps:
      - text: Call the lengths of the engine, a tanker and a boxcar $e$, $t$ and $b$. Two facts cannot give all three, so aim straight for $e + t + b$. You know that $e + 3t + 5b = 126$ and $e + 2t + 3b = 86$.
      - text: Subtract the 86-meter train from the 126-meter one. What do you learn?
        checkpoint:
          options:
            - {text: $e + t + 2b = 40$, feedback: 'Both trains have one engine, so it cancels.'}
            - {text: $t + 2b = 40$, correct: true, feedback: The longer train has one more tanker and two more boxcars.}
            - {text: $t + b = 40$, feedback: 'The boxcars go from 3 to 5, so there are two extra.'}
      - text: A tanker and two boxcars are also exactly what the 86-meter train must lose to become the train in the question.
        figure:
          type: barModel
          altText: With the cars reordered, each train is the next shorter one plus a tanker and two boxcars, which measure 40.
          bars:
            - {name: 126, parts: [*engine, *tanker, *boxcar, *tanker, *boxcar, *boxcar, *tanker, *boxcar, *boxcar], braces: [{text: 40, from: 3, to: 6, above: true}, {text: 40, from: 6, above: true}]}
            - {name: 86, parts: [*engine, *tanker, *boxcar, *tanker, *boxcar, *boxcar]}
            - {name: '?', parts: [*engine, *tanker, *boxcar]}
      - text: That train is $86 - 40 = 46$ meters long.
  - gradeBand: 6-8
    stem: Wren tosses 10 beanbags. Each one scores 2, 5 or 9 points, and her total is 57. How many of her tosses score 9?
    steps:
      - text: Let $a$, $b$ and $c$ count the 2s, 5s and 9s. The tosses give $a + b + c = 10$, and the points give $2a + 5b + 9c = 57$.
      - text: To remove $a$, double the first equation and subtract it from the second. What is left?
        checkpoint:
          options:
            - {text: $3b + 7c = 37$, correct: true, feedback: You subtracted $2a + 2b + 2c = 20$.}
            - {text: $3b + 7c = 47$, feedback: 'The 10 doubles too, so subtract 20.'}
            - {text: $4b + 8c = 37$, feedback: 'Doubling gives $2b$ and $2c$ as well as $2a$.'}
      - text: Counts are whole numbers, so $37 - 7c$ must be a multiple of 3. Only $c = 1$ and $c = 4$ pass.
        figure:
          type: table
          altText: For c from 0 to 5, 3b is 37, 30, 23, 16, 9 and 2. Only 30 and 9 give whole values of b, 10 and 3.
          header: column
          rows:
            - [c, 0, 1, 2, 3, 4, 5]
            - [3b, 37, {text: 30, fill: yellow}, 23, 16, {text: 9, fill: yellow}, 2]
            - [b, '', {text: 10, fill: yellow}, '', '', {text: 3, fill: yellow}, '']
      - text: But $c = 1$ needs $b = 10$, which is already 11 tosses. With $c = 4$, both $b$ and $a$ are 3. So **4 tosses** score 9.
