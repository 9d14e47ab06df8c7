<?xml version="1.0" encoding="utf-8"?>
<!-- Metro and the development API use plain HTTP. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
