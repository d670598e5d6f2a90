import type { TextVariant } from '../../src/config/theme';

interface MathSample {
  source: string;
  variant?: TextVariant;
  align?: 'center';
}

const { raw } = String;

/** Keyed by the gallery's `page` parameter. */
export const MATH_SAMPLES: Record<string, MathSample[]> = {
  inline: [
    {
      source: raw`Maya has \$5 and spends $\frac{3}{4}$ of it on $2\frac{1}{2}$ pounds of apples. At that rate, how many pounds can she buy for $\$12.75$, with **no** money left over?`,
    },
    {
      source: raw`What is the value of $\dfrac{1}{1+\dfrac{1}{2+\frac{1}{3}}}$ when it is written as a fraction $\frac{a}{b}$ in lowest terms?`,
    },
    {
      source: raw`If $2^{10} \cdot 4^x = 8^{x+2}$ and $a_n = a_{n-1}^2 - 1$, what is the units digit of $3^{2^x} + (-7)^{2027}$?`,
    },
    {
      source: raw`A square has area $50\text{ cm}^2$, so its side is $\sqrt{50} = 5\sqrt{2}$. Compare $\sqrt{3^2+4^2}$, $\sqrt[3]{27}$, $\frac{\sqrt{3}}{2}$ and $\sqrt{\frac{9}{16}}$.`,
    },
    {
      source: raw`In $\triangle ABC$, $\overline{AB} \parallel \overline{DE}$, $\overline{CD} \perp \overline{AB}$ and $\angle ABC = 40^\circ$. A circle of area $16\pi$ touches $\overline{BC}$. Find $m\angle CDE$.`,
    },
    {
      source: raw`Write $0.\overline{36} + 0.1\overline{6}$ as a fraction. Is it more than $50\%$ of $\frac{1{,}000}{999}$?`,
    },
    {
      source: raw`There are $\binom{8}{3} = \frac{8!}{3!\,5!} = 56$ teams, so $P(\text{both girls}) \le \frac{3}{28}$ and $n \ne 0$.`,
    },
  ],
  display: [
    {
      source: raw`Find the product: $$\left(1-\frac12\right)\left(1-\frac13\right)\cdots\left(1-\frac1{10}\right)^2$$`,
    },
    {
      source: raw`Clear the fractions first:
$$\begin{aligned}
\frac{x}{3} + \frac{x}{4} &= 14 \\
4x + 3x &= 12 \times 14 \\
x &= \boxed{24}
\end{aligned}$$`,
    },
    {
      source: raw`Pair the terms: $1+3+5+7+9+11+13+15+17+19+\dots+99 = 25 \times 100 = 2500$.

- Each pair adds to $100$.
- There are $\frac{50}{2} = 25$ pairs and $|x-3| \ge 0$ always holds.`,
    },
    {
      source: raw`Find the missing digits. $$\begin{array}{rccc} & 4 & \square & 7 \\ + & 2 & 8 & \square \\ \hline & 7 & 2 & 3 \end{array}$$`,
    },
    {
      source: raw`Too wide for a phone: $$\frac{1}{\cancel{2}} \times \frac{\cancel{2}}{\cancel{3}} \times \frac{\cancel{3}}{4} \times \frac45 \times \frac56 \times \dots \times \frac{99}{100} = \frac{1}{100}$$ The chance is $\frac{\text{number of ways to pick a pair of yellow socks}}{\text{number of pairs}}$.`,
    },
  ],
  markup: [
    {
      variant: 'body',
      source: raw`A fraction names *equal* parts. **Half of $x + 4$ is $\frac{x}{2} + 2$.**

### Why $\frac{1}{2} = \frac{2}{4}$

1. Cut the bar into $4$ parts → count them.
2. Shade $\frac{2}{4}$ of it, which is $\mathbf{2}$ of the $\textbf{four}$ parts.\
   Then compare.`,
    },
    {
      source: raw`$\square + \triangle + \bigcirc = 12$, $3\square5$, $\bigstar + \blacktriangle = \blacksquare$, $7 + \boxed{\phantom{00}} = \underline{\quad}$, $\underline{A}\,\underline{B}$ and $4 + ? = 9$.`,
    },
    {
      source: raw`$a \star b$, $a \diamond b$, $a \heartsuit b$, $3 \clubsuit 4$, $3 \spadesuit (4 \oplus 5)$, $a \otimes b$, $a \odot b$, $a \bullet b$, $3:4$, $-3 - (-2)$, $8 \div 2 \pm 1$, $\pi \approx 3.14$, $\triangle ABC \cong \triangle DEF$, $A \sim B$, $1 \to 2$, $1, 2, \dots, 9$, $101_2$, $\left\lfloor \frac{y}{2} \right\rfloor$, $\left\{ \frac12 \right\}$, $\left| \frac{p}{q} \right|$, $\left[ x^2 \right]$.`,
    },
    {
      variant: 'choice',
      source: raw`$\frac{3}{8}$, $12\frac{1}{2}$, $4\sqrt{3}$, $-2^{10}$`,
    },
    { variant: 'choice', source: '5.' },
    {
      variant: 'caption',
      align: 'center',
      source: raw`A centered caption with $\frac{5}{12}$ and $x^2$`,
    },
  ],
};
