<resources>
    <color name="navy">#152D5E</color>
</resources>
