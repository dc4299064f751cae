<resources>
    <color name="primary">#2C3D5B</color>
</resources>
