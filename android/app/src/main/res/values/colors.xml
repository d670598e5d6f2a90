<resources>
    <!-- Equals colors.primary in src/config/theme.ts. -->
    <color name="primary">#6440E8</color>
</resources>
