<?xml version="1.0" encoding="utf-8"?>
<!-- The release variant replaces this file with one that adds the pins from release/config.json. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
</network-security-config>
